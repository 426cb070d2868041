import { t } from '@lingui/core/macro';

import { Badge } from '@/components/ui/Badge';

export const NewMark = () => <Badge label={t`New`} icon="ellipse" />;

import type { Generated } from 'kysely';

export interface FeedbackTables {
  feedback: {
    id: Generated<number>;
    userId: string;
    type: 'bug' | 'idea' | 'ad' | 'erasure';
    subject: string;
    text: string;
    deviceInfo: string | null;
    createdAt: number;
    handledAt: number | null;
    handledBy: string | null;
    /** Only on a declined request for erasure. */
    declineReason: string | null;
  };
}

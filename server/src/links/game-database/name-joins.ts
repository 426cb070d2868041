const COMMENT_OR_TEXT = /--[^\n]*|#[^\n]*|\/\*[^]*?\*\/|'[^']*'/g;
const CLAUSE = /\b(?:select|from|join|on|where|and|or|when|then|having|group|order|union)\b/;
const COMPARISON = /<=>|=|\blike\b/;
const COLUMN = /[a-z_]\w*(?![\w.(])/g;
const NAME = /name|nick|login|^(?:user|player|character)$/;
const ACCOUNT_NAME = /(?:user|member|player|forum|account)_?name|nick|login/;

const columnsIn = (part: string): string[] => part.match(COLUMN) ?? [];
const isName = (column: string) => NAME.test(column) && !/id$/.test(column);

function comparesNames(clause: string): boolean {
  const [left = [], right = []] = clause.split(COMPARISON).map(columnsIn);
  if (left.length === 0 || right.length === 0) return false;
  const namesAccount = [...left, ...right].some((name) => isName(name) && ACCOUNT_NAME.test(name));
  return namesAccount || (left.some(isName) && right.some(isName));
}

/** The part of a query that seems to match members to characters by a name, or null. */
export function nameJoinIn(sql: string): string | null {
  const plain = sql.replace(COMMENT_OR_TEXT, ' ').replace(/`/g, '').toLowerCase();
  const keys = plain.matchAll(/using\s*\((\w+)\)|(\w+)\)*\s+as\s+(?:licence|account_id)\b/g);
  const key = [...keys].find(([, joined, returned]) => isName(joined ?? returned ?? ''))?.[0];
  return (key ?? plain.split(CLAUSE).find(comparesNames))?.replace(/\s+/g, ' ').trim() ?? null;
}

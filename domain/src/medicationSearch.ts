import { distance } from 'fastest-levenshtein';
import catalog from './medicationCatalog.json';

export const MEDICATION_CATALOG_CREDIT =
  'Medication names and strengths come from RxTerms, courtesy of the US National Library of Medicine (NLM). NLM is not responsible for Evenkeel and does not endorse it.';

export interface CatalogEntry {
  name: string;
  ingredient: string;
  aliases?: string[];
  /**
   * By form, the RXCUI of each strength in mg, or null where a strength has several. A form whose
   * label states a concentration lists no strengths, because a concentration is not a dose.
   */
  forms: Partial<Record<string, Partial<Record<string, string | null>>>>;
}

const CATALOG: CatalogEntry[] = catalog;
const MAX_RESULT_COUNT = 5;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
const MIN_LENGTH_FOR_TWO_TYPOS = 6;

/** "Keppra-ER" and "keppra xr" both become "keppraxr". */
function normalizeTerm(text: string): string {
  return text
    .toLowerCase()
    .replace(/\W(er|cr|extended.release)\b/, 'xr')
    .replace(/[^a-z0-9]/g, '');
}

const SEARCH_INDEX = CATALOG.map((entry) => ({
  entry,
  names: [entry.name, ...(entry.aliases ?? [])].map(normalizeTerm),
  ingredient: normalizeTerm(entry.ingredient),
}));

/** The edit distance from `query` to the closest beginning of `name`. */
function countTypos(query: string, name: string): number {
  return Math.min(
    ...[-1, 0, 1].map((offset) => distance(query, name.slice(0, query.length + offset))),
  );
}

/** Lower is better, and Infinity is no match. */
function getMatchRank(query: string, { names, ingredient }: (typeof SEARCH_INDEX)[number]): number {
  if (names.some((name) => name.startsWith(query))) return 0;
  if (ingredient.startsWith(query)) return 1;
  if (query.length < MIN_LENGTH_FOR_ONE_TYPO) return Infinity;
  const typoCount = Math.min(...names.map((name) => countTypos(query, name)));
  return typoCount <= (query.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2) ? 1 + typoCount : Infinity;
}

export function searchMedications(text: string): CatalogEntry[] {
  // People often type the strength after the name.
  const query = normalizeTerm(text.slice(0, 80).replace(/\s\d.*/, ''));
  if (!query) return [];
  return SEARCH_INDEX.map((item) => ({ entry: item.entry, rank: getMatchRank(query, item) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((first, second) => first.rank - second.rank)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ entry }) => entry);
}

function findCatalogEntry(name: string): CatalogEntry | undefined {
  const term = normalizeTerm(name);
  return SEARCH_INDEX.find(({ names }) => names.includes(term))?.entry;
}

export function listCatalogStrengthsMg(name: string, form: string): number[] {
  return Object.keys(findCatalogEntry(name)?.forms[form] ?? {})
    .map(Number)
    .sort((first, second) => first - second);
}

export function findTermCode(
  name: string,
  form: string,
  strength: number,
  unit: string,
): string | null {
  return unit === 'mg' ? (findCatalogEntry(name)?.forms[form]?.[strength] ?? null) : null;
}

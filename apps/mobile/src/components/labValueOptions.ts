import { labValues, searchLabValues, type LabValue } from '@venula/catalogue';
import { foldText, type CustomLabValue, type Language, type Specimen } from '@venula/domain';

/** A catalogue value or a custom value, as a list shows it. */
export interface LabValueOption {
  id: string;
  name: string;
  unit: string;
  specimen: Specimen;
  /** Null for a custom value. */
  categoryId: string | null;
}

function createCatalogueOption(labValue: LabValue, language: Language): LabValueOption {
  const { id, names, unit, specimen, categoryId } = labValue;
  return { id, name: names[language], unit, specimen, categoryId };
}

/** Returns the matching custom values, then the catalogue's best first. A blank query gives all. */
export function findLabValueOptions(
  query: string,
  customValues: CustomLabValue[],
  language: Language,
): LabValueOption[] {
  const foldedQuery = foldText(query).trim();
  const customOptions = customValues
    .filter(({ name }) => foldText(name).includes(foldedQuery))
    .map(({ id, name, unit, specimen }) => ({ id, name, unit, specimen, categoryId: null }));
  const matches = foldedQuery === '' ? labValues : searchLabValues(query, language);
  return [...customOptions, ...matches.map((match) => createCatalogueOption(match, language))];
}

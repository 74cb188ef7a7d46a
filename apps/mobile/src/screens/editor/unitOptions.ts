import { convertValue, isDefinitionUnit, type LabValueDefinition } from '@venula/domain';

interface UnitOption {
  unit: string;
  relation: 'standard' | 'equivalent' | 'convertible';
}

/** What laboratories print instead of a catalogue unit, where only an SI prefix or the spelling differs. */
const COMMON_ALTERNATIVES = new Map([
  ['g/dL', ['g/L']],
  ['mg/dL', ['g/L', 'mg/L']],
  ['mg/L', ['mg/dL']],
  ['mg/L FEU', ['µg/L FEU']],
  ['µg/dL', ['µg/L']],
  ['ng/dL', ['ng/L']],
  ['ng/mL', ['µg/L']],
  ['pg/mL', ['ng/L']],
  ['mIU/L', ['µIU/mL']],
  ['kU/L', ['U/L']],
  ['10^9/L', ['/nL', '10^3/µL', '/µL']],
  ['10^12/L', ['/pL', '10^6/µL']],
]);

const ALTERNATIVES_BY_LAB_VALUE = new Map([['haematocrit', ['L/L']]]);

/** Returns the unit of `definition`, then the common units that convert to it exactly. */
export function getUnitOptions(definition: LabValueDefinition): UnitOption[] {
  const alternatives = new Set([
    ...definition.conversions.map(({ unit }) => unit),
    ...(ALTERNATIVES_BY_LAB_VALUE.get(definition.id) ?? []),
    ...(COMMON_ALTERNATIVES.get(definition.unit) ?? []),
  ]);
  const alternativeOptions = [...alternatives]
    .filter((unit) => convertValue(1, unit, definition) !== null)
    .map((unit): UnitOption => ({
      unit,
      relation: isDefinitionUnit(unit, definition) ? 'equivalent' : 'convertible',
    }));
  return [{ unit: definition.unit, relation: 'standard' }, ...alternativeOptions];
}

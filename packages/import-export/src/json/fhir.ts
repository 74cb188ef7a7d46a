import { findSpecimen } from '../records/findSpecimen.ts';
import {
  createUnreadableRecord,
  joinCells,
  type Cell,
  type RecordSource,
  type SourceRange,
  type SourceRecord,
} from '../records/sourceRecord.ts';
import {
  observationSchema,
  type Concept,
  type FhirQuantity,
  type Observation,
} from './fhirSchema.ts';
import { describeInvalidItem, isObject } from './jsonFields.ts';

const FINAL_STATUSES = ['final', 'amended', 'corrected'];
const WITHDRAWN_STATUSES = ['entered-in-error', 'cancelled'];
const MAX_NESTING_DEPTH = 4;

/** Finds the Observations in resources, in the entries of a Bundle and in `contained`. */
function* findObservations(items: unknown, depth: number): Generator<unknown> {
  if (!Array.isArray(items) || depth > MAX_NESTING_DEPTH) return;
  for (const item of items as unknown[]) {
    const resource = isObject(item) && isObject(item.resource) ? item.resource : item;
    if (!isObject(resource)) continue;
    if (resource.resourceType === 'Observation') yield resource;
    const children = resource.resourceType === 'Bundle' ? resource.entry : resource.contained;
    yield* findObservations(children, depth + 1);
  }
}

function getConceptText({ text, coding }: Concept): string {
  return text || (coding?.find(({ display }) => display !== '')?.display ?? '');
}

function isLaboratoryCategory({ text, coding }: Concept): boolean {
  const codes = coding?.map(({ code }) => code) ?? [text];
  return codes.some((code) => /^lab(?:oratory)?$/i.test(code));
}

function getUnit(quantity: FhirQuantity | null | undefined): string {
  return quantity ? quantity.unit || quantity.code : '';
}

function getValue(observation: Observation): Cell {
  const { valueQuantity, valueInteger, valueString, valueCodeableConcept } = observation;
  const conceptText = valueCodeableConcept ? getConceptText(valueCodeableConcept) : '';
  const values = [valueQuantity?.value ?? '', valueInteger, valueString, conceptText];
  return values.find((value) => value !== '') ?? '';
}

/** Several ranges apply to different groups of patients, so none of them is taken. */
function getRange({ referenceRange }: Observation): SourceRange {
  const [range, secondRange] = referenceRange ?? [];
  if (range === undefined || secondRange !== undefined) return {};
  const { text, low, high } = range;
  return { text, low: low?.value, high: high?.value, unit: getUnit(low ?? high) };
}

function createRecord(observation: Observation): SourceRecord {
  const { code, effectiveDateTime, effectivePeriod, effectiveInstant, issued } = observation;
  const loincCoding = code.coding?.find(({ system }) => system.includes('loinc.org'));
  const name = code.text || loincCoding?.display || getConceptText(code);
  const effectiveTime = effectiveDateTime || effectivePeriod?.start || effectiveInstant;
  // The date as written is the local one. Converting to UTC could shift it.
  const date = (effectiveTime || issued).slice(0, 10);
  const comparator = observation.valueQuantity?.comparator ?? '';
  const value = getValue(observation);
  const unit = getUnit(observation.valueQuantity);
  return {
    date,
    name,
    comparator,
    value,
    unit,
    rawText: joinCells([date, name, `${comparator}${value}`, unit]),
    range: getRange(observation),
    hints: { loinc: loincCoding?.code, specimen: findSpecimen(loincCoding?.display ?? '') },
    isDateUncertain: effectiveTime === '',
  };
}

/** Returns null for what is no lab result: another category, a withdrawal or a panel header. */
function readObservation(observation: Observation): SourceRecord | null {
  const { status } = observation;
  const categories = [observation.category ?? []].flat();
  const isLaboratory = categories.some(isLaboratoryCategory);
  if ((categories.length > 0 && !isLaboratory) || WITHDRAWN_STATUSES.includes(status)) return null;

  const record = createRecord(observation);
  if (record.value === '' && (observation.hasMember ?? observation.related)) return null;
  const isImportable = isLaboratory && FINAL_STATUSES.includes(status) && record.value !== '';
  return isImportable ? record : createUnreadableRecord(joinCells([record.rawText, status]));
}

function* readObservations(resources: unknown[]): Generator<SourceRecord> {
  for (const item of findObservations(resources, 0)) {
    const { data: observation } = observationSchema.safeParse(item);
    const record = observation ? readObservation(observation) : describeInvalidItem(item);
    if (record !== null) yield record;
  }
}

export function readFhir(resources: unknown[]): RecordSource {
  return { format: 'fhir', records: readObservations(resources) };
}

import { z } from 'zod';
import { findSpecimen } from '../records/findSpecimen.ts';
import { joinCells, type RecordSource, type SourceRecord } from '../records/sourceRecord.ts';
import { cellField, describeInvalidItem, textField } from './jsonFields.ts';

const panelSchema = z.object({
  test_name: textField,
  ordered_date: textField,
  completed_date: textField,
  test_components: z.array(z.unknown()).nullish(),
});

const componentSchema = z.object({
  test_name: textField,
  value: cellField,
  qualitative_value: textField,
  unit: textField,
  ref_range_min: cellField,
  ref_range_max: cellField,
  ref_range_text: textField,
});

function readComponent(item: unknown, panel: z.infer<typeof panelSchema>): SourceRecord {
  const { data: component } = componentSchema.safeParse(item);
  if (component === undefined) return describeInvalidItem(item);
  const { test_name: name, unit } = component;
  const date = panel.completed_date || panel.ordered_date;
  const value = component.value === '' ? component.qualitative_value : component.value;
  return {
    date,
    name,
    value,
    unit,
    rawText: joinCells([date, name, value, unit]),
    range: {
      text: component.ref_range_text,
      low: component.ref_range_min,
      high: component.ref_range_max,
    },
    hints: { specimen: findSpecimen(panel.test_name) },
    // MediKeep exports no collection date.
    isDateUncertain: true,
  };
}

function* readPanels(items: unknown[]): Generator<SourceRecord> {
  for (const item of items) {
    const { data: panel } = panelSchema.safeParse(item);
    if (panel === undefined) yield describeInvalidItem(item);
    else for (const component of panel.test_components ?? []) yield readComponent(component, panel);
  }
}

export function readMediKeep(panels: unknown[]): RecordSource {
  return { format: 'medikeep', records: readPanels(panels) };
}

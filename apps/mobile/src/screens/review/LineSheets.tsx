import { editLineResult, type EvaluatedLine } from '@venula/domain';
import type { ReactNode } from 'react';
import { LabValuePicker } from '../../components/LabValuePicker';
import { ActionRow, ListGroup, Sheet } from '../../design-system';
import { useI18n } from '../../i18n';
import { createLineActions, type LineControls, type LineSheetName } from './lineActions';
import { LineEditor } from './LineEditor';
import { LineNotes } from './LineNotes';
import { RawText } from './RawText';

interface LineSheetsProps {
  evaluatedLine: EvaluatedLine;
  openSheetName: LineSheetName | null;
  controls: LineControls;
  onClose: () => void;
}

/** The menu, the editor and the match picker of the line that was opened last. */
export function LineSheets({
  evaluatedLine,
  openSheetName,
  controls,
  onClose,
}: LineSheetsProps): ReactNode {
  const localization = useI18n();
  const { t } = localization;
  const { editor } = controls;
  const { line } = evaluatedLine;
  const name = editor.getLineName(evaluatedLine) || t('reviewLine.noMatch');
  const actions = Object.values(createLineActions(evaluatedLine, controls, localization));

  function runAction(action: () => void): void {
    onClose();
    action();
  }

  return (
    <>
      <Sheet isOpen={openSheetName === 'menu'} onClose={onClose} title={name}>
        <RawText text={line.rawText} />
        <LineNotes evaluatedLine={evaluatedLine} />
        <ListGroup isFlat>
          {actions
            .filter(({ isAvailable }) => isAvailable)
            .map(({ label, icon, run }) => (
              <ActionRow key={label} label={label} icon={icon} onPress={() => runAction(run)} />
            ))}
        </ListGroup>
      </Sheet>
      <Sheet isOpen={openSheetName === 'editor'} onClose={onClose} title={name}>
        <LineEditor
          key={line.key}
          line={line}
          onApply={(edit, warningCodes) =>
            runAction(() =>
              editor.editReview((review) => editLineResult(review, line, edit, warningCodes)),
            )
          }
        />
      </Sheet>
      <LabValuePicker
        isOpen={openSheetName === 'match'}
        title={t('reviewLine.changeMatch')}
        onClose={onClose}
        onSelect={({ id }) => runAction(() => editor.matchLine(line, id))}
      >
        <RawText text={line.rawText} maxLineCount={2} />
      </LabValuePicker>
    </>
  );
}

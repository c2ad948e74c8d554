import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconText } from '@/components/ui/icon-text';
import { Input } from '@/components/ui/input';
import { Touchable } from '@/components/ui/touchable';
import { isDefectNoteTooLong, MAX_DEFECT_NOTE_LENGTH } from '@/lib/assignments/report-rules';
import { countCharacters } from '@/lib/format/numbers';
import { radii, sizes, spacing, tones } from '@/lib/theme';

import { useDraftEditor } from './use-draft-editor';

/** "Found a problem" and its note. It renders nothing until the step is ticked. */
export function DefectNoteField({ assignmentId, step }: { assignmentId: string; step: number }) {
  const { t } = useTranslation();
  const { draft, setDefectNote } = useDraftEditor(assignmentId);
  // Two mounted screens show the same note, and only the one that was tapped may take the focus.
  const [shouldFocus, setShouldFocus] = useState(false);
  const note = draft.defectNotes[step];
  if (!draft.checkedSteps.includes(step)) return null;

  function addNote() {
    setShouldFocus(true);
    void setDefectNote(step, '');
  }

  if (note === undefined) {
    return (
      <Touchable
        label={t('workerCorrections.defect.addName', { step })}
        onPress={addNote}
        style={styles.action}
      >
        <IconText icon={PlusCircleIcon} color="accent" text={t('workerCorrections.defect.add')} />
      </Touchable>
    );
  }
  return (
    <View style={styles.editor}>
      <Input
        multiline
        autoFocus={shouldFocus}
        label={t('workerCorrections.defect.label', { step })}
        placeholder={t('workerCorrections.defect.placeholder')}
        annotation={`${countCharacters(note)} / ${MAX_DEFECT_NOTE_LENGTH}`}
        error={
          isDefectNoteTooLong(note)
            ? t('workerCorrections.defect.tooLong', { max: MAX_DEFECT_NOTE_LENGTH })
            : undefined
        }
        value={note}
        onChangeText={(text) => setDefectNote(step, text)}
        onBlur={() => setShouldFocus(false)}
      />
      <Touchable
        label={t('workerCorrections.defect.removeName', { step })}
        onPress={() => setDefectNote(step, null)}
        style={styles.action}
      >
        <IconText icon={XIcon} text={t('workerCorrections.defect.remove')} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.touchTarget, alignSelf: 'flex-start', justifyContent: 'center' },
  editor: {
    marginVertical: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: tones.warning.border,
    backgroundColor: tones.warning.fill,
  },
});

import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Input } from '@/components/ui/input';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { countCharacters } from '@/lib/format/numbers';

import type { Rejection } from './use-review-flow';

const MAX_REASON_LENGTH = 500;

interface ReasonPreset {
  id: string;
  /** The short text on the chip. */
  label: string;
  /** The sentence that the worker reads. */
  text: string;
}

export interface ReasonSheetContent {
  title: string;
  /** What the decision does. */
  message: string;
  presets: ReasonPreset[];
  onSelectPreset?: (presetId: string) => void;
  /** Further controls below the reason. */
  children?: ReactNode;
}

interface ReasonSheetProps extends ReasonSheetContent {
  /** Controls above the reason. */
  leadingFields?: ReactNode;
  /** Why `leadingFields` are invalid. It prevents the submission, and shows after an attempt. */
  leadingFieldsError?: string;
  reasonLabel: string;
  submitButton: Pick<ButtonProps, 'label' | 'variant'>;
  isOpen: boolean;
  isPending: boolean;
  /** Why the last submission failed. */
  error?: string;
  onSubmit: (rejection: Rejection) => void;
  onClose: () => void;
}

/** A preset replaces an unedited preset, and is appended to text that the operator typed. */
function insertPreset(reason: string, preset: ReasonPreset, presets: ReasonPreset[]): string {
  const isTyped = reason !== '' && !presets.some(({ text }) => text === reason);
  if (!isTyped) return preset.text;
  return reason.includes(preset.text) ? reason : `${reason}\n${preset.text}`;
}

/** The reason is kept while the sheet is closed, until the component unmounts. */
export function ReasonSheet(props: ReasonSheetProps) {
  const { presets, leadingFields, leadingFieldsError } = props;
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [presetId, setPresetId] = useState<string | null>(null);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const reason = text.trim();
  const reasonLength = countCharacters(reason);
  const isTooLong = reasonLength > MAX_REASON_LENGTH;

  function selectPreset(preset: ReasonPreset) {
    setText(insertPreset(reason, preset, presets));
    setPresetId(preset.id);
    props.onSelectPreset?.(preset.id);
  }

  function changeText(newText: string) {
    setText(newText);
    if (newText === '') setPresetId(null);
  }

  function submitReason() {
    setHasSubmitted(true);
    if (reason && !isTooLong && !leadingFieldsError) props.onSubmit({ reason, presetId });
  }

  function getReasonError() {
    if (isTooLong) return t('reviews.reason.tooLong', { limit: MAX_REASON_LENGTH });
    return hasSubmitted && !reason ? t('reviews.reason.required') : undefined;
  }

  // Leading fields can push the reason out of view, so its error is repeated above the button.
  const validationError = leadingFields ? (leadingFieldsError ?? getReasonError()) : undefined;
  const error = (hasSubmitted && validationError) || props.error;

  return (
    <Sheet
      isOpen={props.isOpen}
      title={props.title}
      onClose={props.onClose}
      footer={
        <>
          {error ? (
            <Text role="alert" variant="metadata" color="danger" isCentered>
              {error}
            </Text>
          ) : null}
          <Button {...props.submitButton} isPending={props.isPending} onPress={submitReason} />
        </>
      }
    >
      <Text color="textSecondary">{props.message}</Text>
      {leadingFields}
      <ChipGroup>
        {presets.map((preset) => (
          <Chip
            key={preset.id}
            label={preset.label}
            isSelected={preset.id === presetId}
            onPress={() => selectPreset(preset)}
          />
        ))}
      </ChipGroup>
      <Input
        label={props.reasonLabel}
        placeholder={t('reviews.reason.placeholder')}
        annotation={`${reasonLength} / ${MAX_REASON_LENGTH}`}
        error={getReasonError()}
        multiline
        value={text}
        onChangeText={changeText}
      />
      {props.children}
    </Sheet>
  );
}

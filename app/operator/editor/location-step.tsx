import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { PlaceSuggestions } from '@/components/places/place-suggestions';
import { LocationMap } from '@/components/tasks/location-map';
import { Field } from '@/components/ui/field';
import { FormInput } from '@/components/ui/form-input';
import { Input } from '@/components/ui/input';
import { Column } from '@/components/ui/layout';
import { OptionRow } from '@/components/ui/option-row';
import { PageIntro } from '@/components/ui/page-intro';
import type { Position } from '@/lib/geo/distance';

import type { TaskFormControl } from './steps';

const MAP_HEIGHT = 220;
const TOKYO_STATION: Position = { lat: 35.6812, lng: 139.7671 };

export function LocationStep({
  control,
  isLocked,
}: {
  control: TaskFormControl;
  isLocked: boolean;
}) {
  const { t } = useTranslation();
  const address = useController({ control, name: 'address' });
  const pin = useController({ control, name: 'pin' });
  const { position, isConfirmed } = pin.field.value;
  const [isSuggesting, setIsSuggesting] = useState(false);

  function changeAddress(text: string) {
    address.field.onChange(text);
    setIsSuggesting(true);
    // A duplicate with a new address must not keep the old building's pin unnoticed.
    if (isConfirmed) pin.field.onChange({ position, isConfirmed: false });
  }

  function movePin({ lat, lng }: Position) {
    Keyboard.dismiss();
    setIsSuggesting(false);
    pin.field.onChange({ position: { lat, lng }, isConfirmed: false });
  }

  return (
    <>
      <PageIntro
        title={t('taskEditor.location.title')}
        subtitle={t('taskEditor.location.subtitle')}
      />
      <Column gap="sm">
        <Input
          label={t('taskEditor.location.address')}
          placeholder={t('taskEditor.location.addressExample')}
          helper={isLocked ? t('taskEditor.locked.field') : undefined}
          error={address.fieldState.error?.message}
          isDisabled={isLocked}
          value={address.field.value}
          onChangeText={changeAddress}
        />
        {isSuggesting && <PlaceSuggestions text={address.field.value} onSelect={movePin} />}
      </Column>
      <Field
        label={t('taskEditor.location.pin')}
        helper={isLocked ? undefined : t('taskEditor.location.pinHint')}
        error={pin.fieldState.error?.message}
      >
        <LocationMap
          height={MAP_HEIGHT}
          position={position ?? TOKYO_STATION}
          onPositionChange={isLocked ? undefined : movePin}
        />
        {position && !isLocked && (
          <OptionRow
            role="checkbox"
            label={t('taskEditor.location.confirmPin')}
            isChecked={isConfirmed}
            onPress={() => pin.field.onChange({ position, isConfirmed: !isConfirmed })}
          />
        )}
      </Field>
      <FormInput
        control={control}
        name="access_notes"
        label={t('taskEditor.location.accessNotes')}
        helper={t('taskEditor.location.accessNotesHint')}
        placeholder={t('taskEditor.location.accessNotesExample')}
        multiline
      />
    </>
  );
}

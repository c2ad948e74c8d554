import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { RepeatIcon } from 'phosphor-react-native/src/icons/Repeat';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/tasks/category-badge';
import { Banner } from '@/components/ui/banner';
import { Chip, ChipGroup } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { FormInput } from '@/components/ui/form-input';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { PageIntro } from '@/components/ui/page-intro';
import { Text } from '@/components/ui/text';
import type { TaskCategory } from '@/lib/api/generated';
import { formatHourlyYen, parseTypedInteger } from '@/lib/format/numbers';
import { TASK_LIMITS } from '@/lib/task-editor/schema';
import { colors, radii } from '@/lib/theme';

import type { EditorMode, TaskFormControl } from './steps';

const CATEGORIES: TaskCategory[] = ['inspection', 'light_check', 'sweeping', 'cleaning', 'other'];

function CategoryField({ control }: { control: TaskFormControl }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'category' });
  return (
    <Field label={t('taskEditor.basics.category')} error={fieldState.error?.message}>
      <ChipGroup>
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.category.${category}`)}
            icon={CATEGORY_ICONS[category]}
            isSelected={category === field.value}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

function PhotoCountField({ control }: { control: TaskFormControl }) {
  const { t } = useTranslation();
  const { value: count, onChange } = useController({ control, name: 'min_photos' }).field;
  return (
    <Row>
      <Column gap="xs" isFlexible>
        <Text variant="label">{t('taskEditor.basics.photos')}</Text>
        <Text variant="metadata" color="textSecondary">
          {t('taskEditor.basics.photosHint')}
        </Text>
      </Column>
      <View style={styles.stepper}>
        <IconButton
          icon={MinusIcon}
          label={t('taskEditor.basics.fewerPhotos')}
          color="accent"
          isDisabled={count === 0}
          onPress={() => onChange(count - 1)}
        />
        <Text aria-live="polite" variant="cardTitle" isCentered style={styles.count}>
          {count}
        </Text>
        <IconButton
          icon={PlusIcon}
          label={t('taskEditor.basics.morePhotos')}
          color="accent"
          isDisabled={count === TASK_LIMITS.photoCount}
          onPress={() => onChange(count + 1)}
        />
      </View>
    </Row>
  );
}

interface BasicsStepProps {
  control: TaskFormControl;
  isLocked: boolean;
  mode: EditorMode | undefined;
}

export function BasicsStep({ control, isLocked, mode }: BasicsStepProps) {
  const { t } = useTranslation();
  const typedNumbers = useWatch({ control, name: ['est_minutes', 'reward_yen'] });
  const [minutes, rewardYen] = typedNumbers.map(parseTypedInteger);
  const hourlyRate =
    minutes && rewardYen
      ? t('taskFacts.hourlyRate', { amount: formatHourlyYen(rewardYen, minutes) })
      : undefined;

  return (
    <>
      <PageIntro title={t('taskEditor.basics.title')} subtitle={t('taskEditor.basics.subtitle')} />
      {mode === 'duplicate' && (
        <Banner
          tone="info"
          icon={CopyIcon}
          title={t('taskEditor.duplicate.title')}
          message={t('taskEditor.duplicate.message')}
        />
      )}
      {mode === 'editSeries' && (
        <Banner
          tone="info"
          icon={RepeatIcon}
          title={t('series.edit.noticeTitle')}
          message={t('series.edit.noticeMessage')}
        />
      )}
      {isLocked && (
        <Banner
          tone="info"
          icon={LockIcon}
          title={t('taskEditor.locked.title')}
          message={t('taskEditor.locked.message')}
        />
      )}
      <FormInput
        control={control}
        name="title"
        label={t('taskEditor.basics.taskTitle')}
        placeholder={t('taskEditor.basics.titleExample')}
      />
      <CategoryField control={control} />
      <Row gap="md" style={styles.numbers}>
        <Column isFlexible>
          <FormInput
            control={control}
            name="est_minutes"
            label={t('taskEditor.basics.minutes')}
            placeholder={t('taskEditor.basics.minutesExample')}
            keyboardType="number-pad"
          />
        </Column>
        <Column isFlexible>
          <FormInput
            control={control}
            name="reward_yen"
            label={t('taskEditor.basics.reward')}
            placeholder={t('taskEditor.basics.rewardExample')}
            helper={hourlyRate}
            keyboardType="number-pad"
            isDisabled={isLocked}
          />
        </Column>
      </Row>
      <PhotoCountField control={control} />
      <FormInput
        control={control}
        name="required_equipment"
        label={t('taskFacts.equipmentLabel')}
        helper={t('taskFacts.equipmentHint')}
        placeholder={t('taskFacts.equipmentExample')}
        multiline
      />
    </>
  );
}

const styles = StyleSheet.create({
  numbers: { alignItems: 'flex-start' },
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  count: { minWidth: 28 },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  cleanCustomFields,
  CUSTOM_FIELD_NAMES,
  type CustomFieldName,
  detectScript,
  findCustomFieldError,
} from '../../../domain/memorisation/customText';
import {
  CUSTOM_FIELD_MAX_LENGTHS,
  type CustomFields,
  type MemoRecord,
} from '../../../domain/memorisation/record';
import { useServices } from '../../../services/context';
import { createUuid } from '../../../services/ids';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { editCustomText } from '../../../state/memorisation/memoActions';
import { memoRecords } from '../../../state/memorisation/records';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { ScrollContent } from '../../../ui/ScrollContent';
import { StackScreen } from '../../../ui/StackScreen';
import { TextField } from '../../../ui/TextField';
import type { ScreenProps } from '../../routes';
import { NotFoundScreen } from '../../shared/NotFoundScreen';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { LimitNotice } from './LimitNotice';
import { useAddMemoRecord } from './useAddMemoRecord';

export function CustomTextScreen({ route }: ScreenProps<'MemorisationCustomText'>) {
  const { t } = useTranslation('memorisation');
  const id = route.params?.id;
  const record = useAppSelector((state) =>
    id === undefined ? undefined : memoRecords.selectById(state, id),
  );
  if (id !== undefined && record?.source !== 'custom')
    return <NotFoundScreen message={t('notFound.record')} />;
  return <CustomTextForm key={id} record={record} />;
}

function CustomTextForm({ record }: { record?: MemoRecord }) {
  const { t } = useTranslation(['memorisation', 'common']);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { customTitle = '', customText = '', customMeaning = '' } = record ?? {};
  const savedValues: CustomFields = { customTitle, customText, customMeaning };
  const [values, setValues] = useState(savedValues);
  const [isSubmitted, setSubmitted] = useState(false);
  // Created once, so that a double tap on the button adds one record.
  const [newRef] = useState(() => createUuid(device));
  const cleanValues = cleanCustomFields(values);
  const { discardDialog, allowLeaving } = useDiscardGuard(
    CUSTOM_FIELD_NAMES.some((name) => cleanValues[name] !== savedValues[name]),
  );
  const addMemoRecord = useAddMemoRecord(allowLeaving);

  function submitForm(): void {
    setSubmitted(true);
    if (CUSTOM_FIELD_NAMES.some((name) => findCustomFieldError(name, cleanValues[name]))) return;
    if (!record) return addMemoRecord({ source: 'custom', ref: newRef }, cleanValues);
    dispatch(editCustomText(record.id, cleanValues));
    allowLeaving();
    navigation.goBack();
  }

  function formatError(name: CustomFieldName): string | null {
    const error = findCustomFieldError(name, cleanValues[name]);
    const max = CUSTOM_FIELD_MAX_LENGTHS[name];
    if (error === 'tooLong') return t('custom.tooLong', { max, length: cleanValues[name].length });
    return error === 'empty' && isSubmitted ? t('custom.required') : null;
  }

  // No field sets maxLength, which would silently truncate a pasted text.
  function getFieldProps(name: CustomFieldName) {
    const script = detectScript(values[name]);
    return {
      label: t(`custom.labels.${name}`),
      value: values[name],
      error: formatError(name),
      onChangeText: (value: string) => setValues((previous) => ({ ...previous, [name]: value })),
      style: [styles.input, script && styles[script]],
    };
  }

  return (
    <StackScreen
      title={t(record ? 'custom.editTitle' : 'custom.title')}
      footer={<Button label={t(record ? 'common:save' : 'add.confirm')} onPress={submitForm} />}
    >
      <ScrollContent>
        {!record && <LimitNotice />}
        <Card>
          <TextField {...getFieldProps('customTitle')} placeholder={t('custom.titlePlaceholder')} />
          <TextField
            {...getFieldProps('customText')}
            multiline
            autoCorrect={false}
            placeholder={t('custom.textPlaceholder')}
            hint={t('custom.textHint', { max: CUSTOM_FIELD_MAX_LENGTHS.customText })}
          />
        </Card>
        <Card>
          <TextField
            {...getFieldProps('customMeaning')}
            multiline
            hint={t('custom.meaningHint', { max: CUSTOM_FIELD_MAX_LENGTHS.customMeaning })}
          />
        </Card>
      </ScrollContent>
      {discardDialog}
    </StackScreen>
  );
}

// TextInput takes textAlign as a physical side.
const styles = StyleSheet.create({
  input: { maxHeight: 200 },
  arabic: { textAlign: 'right' },
  latin: { textAlign: 'left' },
});

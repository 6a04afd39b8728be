import { MEMO_TAG_LABELS, memoSchema, type Memo } from '@evenkeel/domain/memos';
import { addDays, resolveLocalTime } from '@evenkeel/domain/time';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { useServices } from '../../contexts/ServicesContext';
import { useToday } from '../../hooks/useClock';
import { useMemoMutations } from '../../hooks/useMemos';
import { useProfile } from '../../hooks/useProfile';
import { useValidatedForm } from '../../hooks/useValidatedForm';
import { Card } from '../common/Card';
import { ListGroup } from '../common/ListGroup';
import { SwitchRow } from '../common/SwitchRow';
import { DateTimeField } from '../forms/DateTimeField';
import { FormScreen } from '../forms/FormScreen';
import { SelectField } from '../forms/SelectField';
import { SwitchField } from '../forms/SwitchField';
import { TextField } from '../forms/TextField';
import { toOptions } from '../forms/toOptions';
import { MemoPlayer } from './MemoPlayer';

interface MemoFormProps {
  memo: Memo;
}

export function MemoForm({ memo }: MemoFormProps): ReactElement {
  const { id, title, tag, includeInReport, remindAt } = memo;
  const { clock } = useServices().platform;
  const { timeZone } = useProfile();
  const tomorrowMorning = resolveLocalTime(addDays(useToday(), 1), '09:00', timeZone);
  const { updateMemo, deleteMemo } = useMemoMutations();
  const formSchema = memoSchema.pick({ title: true, tag: true }).extend({
    includeInReport: z.boolean(),
    remindAt: z
      .string()
      .refine((time) => time === remindAt || time > clock.getNow(), 'Choose a time in the future.')
      .nullable(),
  });
  const form = useValidatedForm(formSchema, { title, tag, includeInReport, remindAt });
  const { control } = form;
  const hasReminder = useWatch({ control, name: 'remindAt' }) !== null;
  return (
    <FormScreen
      form={form}
      submitLabel="Save memo"
      successMessage="Memo saved"
      onSubmit={(values) => updateMemo(id, values)}
      deletion={{
        label: 'Delete memo',
        message: 'Its audio will be erased from your phones and your account.',
        onDelete: () => deleteMemo(id),
      }}
    >
      <MemoPlayer memo={memo} />
      <Card>
        <TextField control={control} name="title" label="Title" selectTextOnFocus />
        <SelectField
          control={control}
          name="tag"
          label="Tag"
          options={toOptions(MEMO_TAG_LABELS)}
        />
      </Card>
      <ListGroup>
        <SwitchField
          control={control}
          name="includeInReport"
          title="Include in report"
          detail="Attaches the audio for your doctor"
        />
        <SwitchRow
          title="Follow-up reminder"
          value={hasReminder}
          onChange={(isOn) =>
            form.setValue('remindAt', isOn ? tomorrowMorning : null, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
        />
      </ListGroup>
      {hasReminder && (
        <Card>
          <DateTimeField control={control} name="remindAt" label="Remind me" />
        </Card>
      )}
    </FormScreen>
  );
}

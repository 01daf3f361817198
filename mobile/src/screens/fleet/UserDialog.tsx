import { userInput, usersApi, type User } from '@ambufleet/core/api/users';
import { formatPhone } from '@ambufleet/core/phone';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useWatch } from 'react-hook-form';
import { countDependants } from '../../components/records/dependants';
import { RecordDialog } from '../../components/records/RecordDialog';
import type { EditorProps } from '../../components/records/useEditor';
import { useWrite } from '../../data/queries/hooks';
import { useHospitalOptions } from '../../data/queries/hospitals';
import { ROLE_NAMES, useProfile } from '../../data/session/useProfile';
import { formatTime } from '../../text/format';
import { Button } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Notice } from '../../ui/Notice';
import { optionsOf } from '../../ui/option';
import { SelectField } from '../../ui/SelectField';
import { SwitchField } from '../../ui/SwitchField';
import { TextField } from '../../ui/TextField';
import { toastError } from '../../ui/toast';
import { useZodForm } from '../../ui/useZodForm';
import { Invitation } from './Invitation';

const ROLE_HINTS = {
  admin: 'Can do everything, including rates, users and billing.',
  dispatcher: 'Takes bookings, assigns vehicles and handles alerts.',
  driver: 'Sees only their own trips and shifts.',
  hospital: 'Sees only their hospital’s bookings and bills.',
};

function SignInCode({ user }: { user: User }) {
  const { data, isPending, mutate } = useWrite(usersApi.issueSignInCode, { onError: toastError });
  if (!data)
    return (
      <Button
        kind="secondary"
        size="small"
        icon={KeyRound}
        label="Issue a sign-in code"
        busy={isPending}
        onPress={() => mutate({ params: { id: user.id } })}
      />
    );
  return (
    <Notice
      icon={KeyRound}
      title={`Sign-in code ${data.code}`}
      message={`Tell ${user.name}. It works once, until ${formatTime(data.expiresAt)}.`}
    />
  );
}

type Standing = Partial<Pick<User, 'role' | 'active'>>;

async function agreeToStepDown({ role, active }: Standing): Promise<boolean> {
  if (role === 'admin' && active) return true;
  return confirm({
    title: active ? 'Give up being an admin?' : 'Switch yourself off?',
    message: `${active ? 'You lose Users, Settings and Reports' : 'You are signed out'} at once. Only another admin can undo it.`,
    action: active ? 'Change my role' : 'Switch me off',
  });
}

async function agreeToGaps(user: User, after: Standing): Promise<boolean> {
  const drives = ({ role, active }: Standing) => role === 'driver' && active;
  const shifts = drives(user) && !drives(after) && (await countDependants(usersApi.dependants, user.id));
  if (!shifts) return true;
  return confirm({
    title: `Leave ${shifts} without a driver?`,
    message: `The roster shows the gaps. If ${user.name} drives again, they get back the hours that no relief has taken.`,
    action: after.active ? 'Change role' : 'Switch off',
  });
}

export function UserDialog({ record, noun, onClose }: EditorProps<User> & { noun: 'user' | 'driver' }) {
  const form = useZodForm(userInput, {
    name: record?.name ?? '',
    phone: formatPhone(record?.phone ?? ''),
    role: record?.role ?? (noun === 'driver' ? 'driver' : 'dispatcher'),
    hospitalId: record?.hospitalId ?? null,
    active: record?.active ?? true,
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const phone = useWatch({ control, name: 'phone' });
  const isOwn = useProfile().user.id === record?.id;
  const hospitals = useHospitalOptions(record?.hospitalId);
  return (
    <RecordDialog
      noun={noun}
      verb="Invite"
      description={record ? undefined : 'They can sign in with this number at once.'}
      calls={usersApi}
      record={record}
      form={form}
      onClose={onClose}
      agreeTo={record && ((values) => (isOwn ? agreeToStepDown(values) : agreeToGaps(record, values)))}
      ifDeleted={
        isOwn
          ? 'This is your own account. You are signed out and cannot sign in again.'
          : 'They are signed out and cannot sign in again. Their past trips, worked hours and audit entries stay.'
      }
    >
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField control={control} name="phone" label="Mobile number" inputMode="tel" />
      {noun === 'user' && (
        <SelectField
          pills
          control={control}
          name="role"
          label="Role"
          hint={ROLE_HINTS[role]}
          options={optionsOf(ROLE_NAMES)}
        />
      )}
      {role === 'hospital' && (
        <SelectField
          control={control}
          name="hospitalId"
          label="Hospital"
          hint={hospitals.length === 0 ? 'Add one under Hospitals first.' : undefined}
          options={hospitals}
        />
      )}
      {record && (
        <SwitchField
          control={control}
          name="active"
          label="Active"
          hint={
            role === 'driver'
              ? 'Switching this off signs them out. Their shifts are kept for their return.'
              : 'Switching this off signs them out.'
          }
        />
      )}
      {record?.active !== false && <Invitation phone={phone} />}
      {record?.active && <SignInCode user={record} />}
    </RecordDialog>
  );
}

import { FormProvider } from 'react-hook-form';

import type { TravelerProfile } from '@/domain/travelers';
import { ActionBar } from '@/mobile/components/ActionBar';
import { Button } from '@/mobile/components/Button';
import { Card } from '@/mobile/components/Card';
import { ErrorNotice } from '@/mobile/components/ErrorNotice';
import { Screen } from '@/mobile/components/Screen';
import { Section } from '@/mobile/components/Section';
import { strings } from '@/mobile/constants/strings';
import { useTravelerForm } from '@/mobile/hooks/travelers/useTravelerForm';

import { PassportFields, TravelerFields } from './TravelerFields';

const words = strings.travelers;

export function TravelerForm({ profile }: { profile?: TravelerProfile }) {
  const { form, save, remove, isSaving, isDeleting, error } = useTravelerForm(profile);
  const footer = (
    <>
      <ErrorNotice error={error} />
      <ActionBar label={words.save} loading={isSaving} disabled={isDeleting} onPress={save} />
    </>
  );
  return (
    <Screen footer={footer}>
      <FormProvider {...form}>
        <Card>
          <TravelerFields />
        </Card>
        <Section title={words.fields.passport}>
          <Card>
            <PassportFields />
          </Card>
        </Section>
      </FormProvider>
      {profile && (
        <Button
          variant="danger"
          icon="trash-outline"
          label={words.remove.action}
          loading={isDeleting}
          disabled={isSaving}
          onPress={() => remove(profile)}
        />
      )}
    </Screen>
  );
}

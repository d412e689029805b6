import { useNavigation } from '@react-navigation/native';
import type { Package } from '@/domain/excursions/schema';
import { formatPhone } from '@/domain/phone';
import { strings } from '@/mobile/constants/strings';
import { useEnquiryForm } from '@/mobile/hooks/enquiries/useEnquiryForm';
import { ActionBar } from '../ActionBar';
import { EmptyState } from '../EmptyState';
import { ErrorNotice } from '../ErrorNotice';
import { PictureRow } from '../excursions/PictureRow';
import { RowGroup } from '../RowGroup';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { EnquiryFields } from './EnquiryFields';

const words = strings.enquiries;

export function EnquiryForm({ about }: { about: Package | null }) {
  const navigation = useNavigation();
  const { control, sending, send } = useEnquiryForm(about);

  if (sending.data) {
    return (
      <Screen footer={<ActionBar label={strings.common.done} onPress={navigation.goBack} />}>
        <EmptyState
          icon="call"
          tone="good"
          title={words.sent}
          message={words.sentDetail(formatPhone(sending.data.phone))}
        />
      </Screen>
    );
  }

  const footer = (
    <>
      <ErrorNotice error={sending.error} />
      <ActionBar label={words.send} loading={sending.isPending} onPress={send} />
    </>
  );
  return (
    <Screen footer={footer}>
      {about ? (
        <RowGroup>
          <PictureRow image={about.images[0] ?? null} title={about.title} detail={words.callBack} />
        </RowGroup>
      ) : (
        <Text tone="second">{words.customDetail}</Text>
      )}
      <EnquiryFields control={control} nights={about?.nights ?? 0} />
    </Screen>
  );
}

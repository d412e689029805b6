import type { StaticScreenProps } from '@react-navigation/native';
import { EnquiryForm } from '@/mobile/components/enquiries/EnquiryForm';
import { QueryState } from '@/mobile/components/QueryState';
import { usePackage } from '@/mobile/hooks/excursions/usePackage';
import type { EnquiryParams } from './routes';

export function EnquiryScreen({ route }: StaticScreenProps<EnquiryParams>) {
  const about = usePackage(route.params?.packageId);
  return (
    <QueryState padded query={about} empty={<EnquiryForm about={null} />}>
      {(item) => <EnquiryForm about={item} />}
    </QueryState>
  );
}

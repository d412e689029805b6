import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { z } from 'zod';
import type { Package } from '@/domain/excursions/schema';
import { formatPhone } from '@/domain/phone';
import { enquiryForm } from '@/domain/support';
import { createEnquiry } from '@/mobile/db/enquiries';
import { serverNow } from '@/mobile/services/clock';
import { currentAccountId } from '@/mobile/store/account';
import { useUser } from '../account/useUser';
import { useDiscardGuard } from '../useDiscardGuard';
import { useRequireSignIn } from '../useRequireSignIn';

/** An enquiry about a package or, with none, for a custom itinerary. */
export function useEnquiryForm(about: Package | null) {
  const requireSignIn = useRequireSignIn();
  const ownPhone = useUser().data?.phone;
  // One id for the life of the form, so that sending again never queues a second call.
  const [id] = useState(() => randomUUID());
  const { control, formState, getValues, setValue, handleSubmit } = useForm({
    resolver: zodResolver(enquiryForm),
    defaultValues: {
      destination: about?.destination ?? '',
      startDate: '',
      endDate: '',
      travelers: 2,
      budgetPaise: '',
      phone: '',
      notes: '',
    },
  });

  useEffect(() => {
    if (ownPhone && !getValues('phone')) setValue('phone', formatPhone(ownPhone));
  }, [ownPhone, getValues, setValue]);

  const sending = useMutation({
    mutationFn: (values: z.output<typeof enquiryForm>) =>
      createEnquiry({
        ...values,
        id,
        userId: currentAccountId(),
        packageId: about?.id ?? null,
        status: 'new',
        createdAt: serverNow(),
      }),
  });
  useDiscardGuard(formState.isDirty && !sending.isSuccess);

  const send = handleSubmit(async (values) => {
    if (await requireSignIn(values.phone)) sending.mutate(values);
  });
  return { control, sending, send };
}

export type EnquiryControl = ReturnType<typeof useEnquiryForm>['control'];

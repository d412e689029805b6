import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { TICKET_CATEGORIES, ticketForm } from '@/domain/support';
import type { NewTicketParams } from '@/mobile/app/support/routes';
import { strings } from '@/mobile/constants/strings';
import { createTicket } from '@/mobile/db/tickets';
import { serverNow } from '@/mobile/services/clock';
import { currentAccountId } from '@/mobile/store/account';
import { showToast } from '@/mobile/store/toast';
import { useDiscardGuard } from '../useDiscardGuard';
import { useRequireSignIn } from '../useRequireSignIn';
import { TICKETS } from './useTickets';

type Attempt = { id: string; typed: z.output<typeof ticketForm> };

export function useTicketForm(params: NewTicketParams) {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const requireSignIn = useRequireSignIn();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(ticketForm),
    defaultValues: {
      category: TICKET_CATEGORIES.find((category) => category === params?.category),
      bookingId: params?.bookingId ?? null,
      message: '',
    },
  });
  const allowLeaving = useDiscardGuard(!!formState.dirtyFields.message);

  const sending = useMutation({
    mutationFn: ({ id, typed }: Attempt) =>
      createTicket({
        ...typed,
        id,
        userId: currentAccountId(),
        status: 'open',
        reply: null,
        createdAt: serverNow(),
      }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: [TICKETS] }),
  });

  function showTickets() {
    showToast(strings.support.form.sent);
    allowLeaving();
    navigation.dispatch(StackActions.popTo('Support'));
  }

  const send = handleSubmit(async (typed) => {
    if (!(await requireSignIn())) return;
    // The same words keep their id, so that sending again after a timeout makes one ticket.
    const last = sending.variables;
    const id =
      last && JSON.stringify(last.typed) === JSON.stringify(typed) ? last.id : randomUUID();
    sending.mutate({ id, typed }, { onSuccess: showTickets });
  });

  return {
    control,
    category: useWatch({ control, name: 'category' }),
    send: () => void send(),
    isSending: formState.isSubmitting || sending.isPending || sending.isSuccess,
    error: sending.error,
  };
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorToast, useUndoToast } from '../../../components/ToastProvider';
import type { Position } from '../../../domain/portfolio';
import type { Trade } from '../../../domain/trades';
import {
  useDeleteHolding,
  usePosition,
  useQuotePolling,
  useRestoreHolding,
} from '../../../hooks/portfolio';

export function useHoldingDetailViewModel(holdingId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const positionQuery = usePosition(holdingId);
  const deletion = useDeleteHolding();
  const restoration = useRestoreHolding();
  const offerUndo = useUndoToast();
  const showError = useErrorToast();
  useQuotePolling();

  // The holding can be deleted here, by a sale of all its shares or on another device.
  const shouldClose = useIsFocused() && positionQuery.data === null;
  useEffect(() => {
    if (shouldClose) {
      navigation.goBack();
    }
  }, [navigation, shouldClose]);

  return {
    positionQuery,
    editHolding: ({ holding }: Position) => navigation.navigate('HoldingEditor', { holding }),
    startTrade: ({ holding, quote }: Position, kind: Trade['kind']) =>
      navigation.navigate('HoldingTrade', {
        kind,
        holding,
        marketPrice: quote?.currency === holding.currency ? quote.price : null,
      }),
    deleteHolding: ({ holding }: Position) =>
      deletion
        .mutateAsync(holding.id)
        .then(
          () =>
            offerUndo(t('invest.detail.deleted', { symbol: holding.symbol }), () =>
              restoration.mutateAsync(holding),
            ),
          showError,
        ),
  };
}

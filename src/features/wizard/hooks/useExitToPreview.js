import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { ROUTES } from '../../../constants/routeNames';
import { useDraftField } from './useDraftField';

/** A route that is already open keeps its key, so its screen does not remount. */
function getProposalRoute(routes, name, proposalId) {
  const openRoute = routes.find(
    route => route.name === name && route.params.proposalId === proposalId,
  );
  return openRoute ?? { name, params: { proposalId } };
}

/** Returns `exitToPreview()`, which leaves the stack as history, proposal detail and preview. */
export function useExitToPreview() {
  const navigation = useNavigation();
  const proposalId = useDraftField('id');

  return useCallback(() => {
    navigation.dispatch(state => {
      const routes = [
        state.routes[0],
        getProposalRoute(state.routes, ROUTES.PROPOSAL_DETAIL, proposalId),
        getProposalRoute(state.routes, ROUTES.PDF_PREVIEW, proposalId),
      ];
      return CommonActions.reset({
        ...state,
        routes,
        index: routes.length - 1,
      });
    });
  }, [navigation, proposalId]);
}

// A link to another record opens a screen of its own. The stock router would reuse one of the same kind, and drop what
// is typed in it.
import type Stack from 'expo-router/js-stack';
import type { ComponentProps } from 'react';

const idIn = (params: { id?: string } | undefined): string | undefined => params?.id;

export const oneScreenPerRecord: ComponentProps<typeof Stack>['UNSTABLE_router'] = (stock) => ({
  getStateForAction(state, action, options) {
    if (action.type !== 'NAVIGATE') return stock.getStateForAction(state, action, options);
    const id = idIn((action.payload as { params?: object }).params);
    const another = id !== undefined && id !== idIn(state.routes[state.index]?.params);
    return stock.getStateForAction(state, another ? { ...action, type: 'PUSH' } : action, options);
  },
});

import { CommonActions } from '@react-navigation/native';

/** Replaces the stack. A screen that is already on it keeps its state. */
export function createResetAction(screenNames) {
  return state =>
    CommonActions.reset({
      index: screenNames.length - 1,
      routes: screenNames.map(
        name => state.routes.find(route => route.name === name) ?? { name },
      ),
    });
}

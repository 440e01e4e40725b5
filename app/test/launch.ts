import type * as Testing from '@testing-library/react-native';

type Name = string | RegExp;

/** Starts the app as a new process would: nothing survives but what the phone has stored. */
export function launch() {
  jest.resetModules();
  const testing: typeof Testing = jest.requireActual('@testing-library/react-native/pure');
  const { App } = jest.requireActual('../src/app');
  const { queryClient } = jest.requireActual('../src/api/query-client');
  const { createElement } = jest.requireActual('react');
  const { fireEvent, waitFor } = testing;
  testing.configure({ asyncUtilTimeout: 60_000 });
  const screen = testing.render(createElement(App));

  return {
    screen,
    waitFor,
    see: async (words: Name) => (await screen.findAllByText(words))[0],
    /** By role and name, as a screen reader would find it. */
    tap: async (role: 'button' | 'tab' | 'radio' | 'checkbox', name: Name) =>
      fireEvent.press(await screen.findByRole(role, { name, disabled: false })),
    type: async (label: string, text: string) =>
      fireEvent.changeText(await screen.findByLabelText(label), text),
    async quit() {
      await waitFor(() => expect(queryClient.isFetching()).toBe(0));
      screen.unmount();
      // Stops the timers that would drop unused answers, and leaves the stored copies be.
      for (const query of queryClient.getQueryCache().getAll()) query.destroy();
    },
  };
}

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for a match. A failure lists the words on screen, not the whole tree. */
function waitToFind<T>(what: string, query: () => T[]) {
  const onTimeout = (error: Error) => {
    const words = screen.queryAllByText(/\S/).map(text => text.children.join(''));
    const message = `${what} is not on screen, which shows: ${words.join(' | ')}`;
    return Object.assign(error, {
      message,
      stack: error.stack?.replace(error.message, () => message)
    });
  };
  return waitFor(
    () => {
      const found = query();
      if (found.length === 0) throw new Error(what);
      return found;
    },
    { onTimeout, interval: 20 }
  );
}

/** Waits for an enabled control with that name and presses it. Of several, the topmost, as in a sheet. */
export async function press(name: Name, role = 'button') {
  const controls = await waitToFind(`An enabled ${role} ${name}`, () =>
    screen.queryAllByRole(role, { name, disabled: false })
  );
  await act(async () => void fireEvent.press(controls.at(-1)));
}

/** Replaces what the field with that label holds, and leaves the field. */
export async function fillIn(label: Name, text: string) {
  const field = (
    await waitToFind(`The field ${label}`, () => screen.queryAllByLabelText(label))
  ).at(-1);
  await act(async () => void fireEvent.changeText(field, text));
  await act(async () => void fireEvent(field, 'blur'));
}

export const see = async (text: Name) =>
  (await waitToFind(`The text ${text}`, () => screen.queryAllByText(text)))[0];

export const seeNo = (text: Name) =>
  // The count, because printing matched elements at every poll starves the app of time.
  waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));

export async function openFromDrawer(entry: string) {
  await press('Open menu');
  await press(entry);
}

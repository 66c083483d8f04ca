import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

type Name = string | RegExp;

let commits = 0;
export const noteCommit = () => void (commits += 1);

/** Searching the whole tree is slow, so it is done again only once React has changed something. */
function untilNextCommit<T>(query: () => T) {
  let seen: { commits: number; result: T };
  return () => (seen?.commits === commits ? seen : (seen = { commits, result: query() })).result;
}

/** Waits for a match. A failure lists the words on screen, not the whole tree. */
function waitToFind<T>(what: string, search: () => T[]) {
  const query = untilNextCommit(search);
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
    { onTimeout, interval: 10 }
  );
}

/** Waits for an enabled control with that name. Of several, the topmost, as in a sheet. */
export async function find(name: Name, role = 'button') {
  const search = () => screen.queryAllByRole(role, { name, disabled: false });
  return (await waitToFind(`An enabled ${role} ${name}`, search)).at(-1);
}

export async function press(name: Name, role = 'button') {
  const control = await find(name, role);
  // A finger is slower than the dismissal of a sheet.
  globalThis.phone.isDismissing = false;
  await act(async () => void fireEvent.press(control));
}

/** The button with that name as it is now, or null. */
export const button = (name: Name) => screen.queryByRole('button', { name });

export const seeLabel = async (label: Name) =>
  (await waitToFind(`The label ${label}`, () => screen.queryAllByLabelText(label))).at(-1);

/** Replaces what the field with that label holds, and leaves the field. */
export async function fillIn(label: Name, text: string) {
  const field = await seeLabel(label);
  await act(async () => void fireEvent.changeText(field, text));
  await act(async () => void fireEvent(field, 'blur'));
}

export const see = async (text: Name) =>
  (await waitToFind(`The text ${text}`, () => screen.queryAllByText(text)))[0];

export function seeNo(text: Name) {
  const count = untilNextCommit(() => screen.queryAllByText(text).length);
  return waitFor(() => expect(count()).toBe(0));
}

export async function openFromDrawer(entry: string) {
  await press('Open menu');
  await press(entry);
}

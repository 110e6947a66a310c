import { screen, type UserEventInstance } from '@testing-library/react-native';

/** Opens the long-press sheet of the row named `rowName` and presses `actionLabel`. */
export async function chooseRowAction(
  user: UserEventInstance,
  rowName: string | RegExp,
  actionLabel: string,
) {
  await user.longPress(await screen.findByRole('button', { name: rowName }));
  await user.press(await screen.findByRole('button', { name: actionLabel }));
}

export async function chooseListMenuAction(user: UserEventInstance, actionLabel: string) {
  await user.press(await screen.findByRole('button', { name: 'List menu' }));
  await user.press(await screen.findByRole('button', { name: actionLabel }));
}

export async function searchList(user: UserEventInstance, query: string) {
  await user.press(await screen.findByRole('button', { name: 'Search' }));
  await user.paste(screen.getByLabelText('Search this list'), query);
}

import { waitFor } from '@testing-library/react-native';
import { createEntryRun } from '@/store/entryRun';
import { answer } from './support/app';

const receipt = (id) => ({ id, status: 'uploaded', version: 0 });

test.each(['before', 'after'])(
  'the rest of a split is not also the next receipt, if claimed %s it shows',
  async (when) => {
    const waiting = ['paper'];
    let whileClaiming;
    answer({
      'POST /queue/next': ({ data }) => {
        const id = waiting.find((each) => !data.except.includes(each));
        whileClaiming?.();
        whileClaiming = undefined;
        return { task: id ? { receipt: receipt(id) } : null };
      },
    });
    const run = createEntryRun('next');
    const shown = () => [run.getState().current?.receipt.id, run.getState().ahead?.receipt.id];
    run.getState().fill();
    await waitFor(() => expect(run.getState().loading).toBe(false));

    waiting.splice(0, 1, 'rest', 'other');
    const showRest = () => run.getState().show(receipt('rest'));
    if (when === 'after') whileClaiming = showRest;
    run.getState().fill();
    if (when === 'before') {
      await waitFor(() => expect(shown()).toEqual(['paper', 'rest']));
      showRest();
    }
    await waitFor(() => expect(shown()).toEqual(['rest', 'other']));
  },
);

test("a receipt opens by itself when a colleague's claim on it lapses", async () => {
  const replies = [{ task: null, retryAfterMs: 20 }, { task: { receipt: receipt('freed') } }];
  answer({ 'POST /queue/next': () => replies.shift() ?? { task: null } });
  const run = createEntryRun('next');
  run.getState().fill();
  await waitFor(() => expect(run.getState().current?.receipt.id).toBe('freed'));
});

import { renderHook } from '@testing-library/react-native';
import { openTestPhone } from '../../../../test/support/testPhone';
import {
  createOverlays,
  OverlaysContext,
} from '../../../components/overlays/overlayState';
import { StoreContext } from '../../../store/storeContext';
import { useFileExport } from './useFileExport';

/** Returns the names of the `FileExchange` methods that received the file. */
async function shareCsv(maxShareLength) {
  const calledMethods = [];
  const files = {
    maxShareLength,
    shareFile: async () => calledMethods.push('shareFile'),
    saveFile: async () => calledMethods.push('saveFile'),
  };
  const phone = await openTestPhone({ services: { files } });
  const { result } = renderHook(useFileExport, {
    wrapper: ({ children }) => (
      <StoreContext value={phone.getRuntime().store}>
        <OverlaysContext value={createOverlays()}>{children}</OverlaysContext>
      </StoreContext>
    ),
  });
  await result.current.shareCsv((_label, runPhase) => runPhase(() => {}));
  return calledMethods;
}

test('an export within maxShareLength opens the share sheet', async () => {
  expect(await shareCsv(1000)).toEqual(['shareFile']);
});

test('an export over maxShareLength is saved to a file', async () => {
  expect(await shareCsv(10)).toEqual(['saveFile']);
});

import { parseArgs } from 'node:util';
import {
  DATE_ORDER_OPTION,
  DATE_ORDER_USAGE,
  formatTripLine,
  readTripsFile,
  runCommand,
} from './csv/csvCommand';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: DATE_ORDER_OPTION,
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (filePath === undefined || positionals.length > 1) {
    throw new Error(`Usage: npm run read-csv -- FILE [${DATE_ORDER_USAGE}]`);
  }
  const trips = await readTripsFile(filePath, values['date-order']);
  return trips.map(formatTripLine);
});

import { parseArgs } from 'node:util';
import { zip } from 'es-toolkit/array/zip';
import { mean } from 'es-toolkit/math/mean';
import { round } from 'es-toolkit/math/round';
import {
  replayEstimates,
  type Prediction,
} from '../src/domain/advice/backtest';
import { sortOldestFirst } from '../src/domain/csv/csvTrip';
import { CONFIDENCE_LEVELS } from '../src/domain/records/destination';
import { getDurationMinutes } from '../src/domain/records/trip';
import {
  DATE_ORDER_OPTION,
  DATE_ORDER_USAGE,
  formatTripLine,
  readTripsFile,
  runCommand,
} from './csv/csvCommand';

const USAGE = `Usage: npm run backtest -- FILE [--level ${CONFIDENCE_LEVELS.join('|')}] [${DATE_ORDER_USAGE}]`;

function summarizePredictions(predictions: Prediction[]) {
  const margins = predictions.map(
    ({ estimatedMinutes, actualMinutes }) => estimatedMinutes - actualMinutes,
  );
  const earlyMargins = margins.filter(margin => margin > 0);
  return {
    predictions: predictions.length,
    late: margins.filter(margin => margin < 0).length,
    spareMinutes: earlyMargins.length > 0 ? round(mean(earlyMargins), 2) : 0,
  };
}

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { ...DATE_ORDER_OPTION, level: { type: 'string', default: '80' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  const level = CONFIDENCE_LEVELS.find(value => String(value) === values.level);
  if (filePath === undefined || positionals.length > 1 || !level) {
    throw new Error(USAGE);
  }
  const trips = sortOldestFirst(
    await readTripsFile(filePath, values['date-order']),
  );
  const durations = trips.map(getDurationMinutes).reverse();
  const predictions = replayEstimates(durations, level).reverse();
  const predictedTrips = trips.slice(trips.length - predictions.length);
  return [
    'departed\tminutes\testimate',
    ...zip(predictedTrips, predictions).map(
      ([trip, { estimatedMinutes }]) =>
        `${formatTripLine(trip)}\t${estimatedMinutes}`,
    ),
    JSON.stringify(summarizePredictions(predictions)),
  ];
});

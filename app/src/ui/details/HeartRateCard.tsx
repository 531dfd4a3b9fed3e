import HeartOff from 'lucide-react-native/icons/heart-off';

import type { HeartRateSample, Workout } from '../../domain/workout';
import { Card } from '../components/Card';
import { FigureRow } from '../components/FigureRow';
import { HeartRateChart } from './HeartRateChart';
import { MissingDataCard } from './MissingDataCard';

type HeartRateCardProps = { workout: Workout; samples: HeartRateSample[] };

export function HeartRateCard({ workout, samples }: HeartRateCardProps) {
  const { averageBpm, maxBpm } = workout;
  if (averageBpm === null || maxBpm === null) {
    return (
      <MissingDataCard
        icon={HeartOff}
        title="No heart rate"
        reason="None was recorded, or this app has no permission to read it."
      />
    );
  }
  return (
    <Card isFlush>
      <FigureRow
        figures={[
          { label: 'Average heart rate', value: String(averageBpm), unit: 'bpm' },
          { label: 'Maximum', value: String(maxBpm), unit: 'bpm' },
        ]}
      />
      <HeartRateChart samples={samples} range={workout} averageBpm={averageBpm} maxBpm={maxBpm} />
    </Card>
  );
}

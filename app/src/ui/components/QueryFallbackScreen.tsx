import { ErrorState } from './ErrorState';
import { Screen } from './Screen';

type QueryFallbackScreenProps = {
  /** The large title of a tab. */
  title?: string;
  errorTitle: string;
  query: { isError: boolean; reload: () => void };
};

/** Replaces a screen until its query has a result, and while the query fails. */
export function QueryFallbackScreen({ title, errorTitle, query }: QueryFallbackScreenProps) {
  return (
    <Screen title={title}>
      {query.isError && <ErrorState title={errorTitle} onRetry={query.reload} />}
    </Screen>
  );
}

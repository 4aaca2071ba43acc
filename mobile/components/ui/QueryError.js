import { hasQueryFailed } from '../../src/utils/requestError';
import QueryContent from './QueryContent';

/** For a section that is usually empty: renders only its error state, with no skeleton. */
const QueryError = ({ query }) =>
    hasQueryFailed(query) && (
        <QueryContent query={query} skeletonRowCount={1}>
            {() => null}
        </QueryContent>
    );

export default QueryError;

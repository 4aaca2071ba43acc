import QueryContent from './QueryContent';

/** For a section that is usually empty: renders only its error state, with no skeleton. */
const QueryError = ({ query }) =>
    query.error && query.error.code !== 'OFFLINE' ? (
        <QueryContent query={query} skeletonRowCount={1} />
    ) : null;

export default QueryError;

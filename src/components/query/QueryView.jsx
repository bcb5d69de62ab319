import { hasUsableData } from '../../utils/queryState';
import QueryBanner from './QueryBanner';
import QueryPlaceholder from './QueryPlaceholder';

/**
 * Renders the loading, error, offline and content states of query.
 *
 * @param {Function} props.children Called with the data once there is any.
 */
const QueryView = ({ query, children, ...skeletonProps }) => (
  <>
    <QueryBanner query={query} />
    {hasUsableData(query) ? (
      children(query.data)
    ) : (
      <QueryPlaceholder query={query} {...skeletonProps} />
    )}
  </>
);

export default QueryView;

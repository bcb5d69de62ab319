import { hasUsableData } from '../../utils/queryState';
import { Screen } from '../common';
import QueryView from './QueryView';

/**
 * A Screen with the loading or error state of query until it has data.
 *
 * @param {Function} props.children Called with the data; returns its own Screen.
 */
const QueryScreen = ({ query, title, children, ...skeletonProps }) =>
  hasUsableData(query) ? (
    children(query.data)
  ) : (
    <Screen title={title}>
      <QueryView query={query} {...skeletonProps} />
    </Screen>
  );

export default QueryScreen;

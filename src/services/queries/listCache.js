import { getPageItems } from './pagination';

/**
 * Returns the query options that start a detail query from the row with this
 * id in a mounted list of resource, so that the row also opens offline.
 */
export const getInitialRowOptions = (queryClient, resource, id) => {
  const findRow = ({ state: { data } }) =>
    (data?.pages ? getPageItems(data) : data)?.find(row => row.id === id);
  const findList = () =>
    queryClient
      .getQueryCache()
      .findAll({ queryKey: [resource, 'list'], type: 'active' })
      .find(findRow);
  return {
    initialData: () => {
      const list = findList();
      return list && findRow(list);
    },
    initialDataUpdatedAt: () => findList()?.state.dataUpdatedAt,
    refetchOnMount: 'always',
  };
};

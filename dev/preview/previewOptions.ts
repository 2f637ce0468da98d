/**
 * The preview's URL query, for example `?os=ios&permissions=new` or `?notifications=denied`.
 * Without one it is an Android phone with every permission granted.
 */
import { PERMISSION_NAMES } from '../../frontend/src/redux/slices/permissionsSlice';
import { NEW_INSTALLATION_STATUSES, type FakePermissionStatuses } from '../FakePermissions';

const query = new URLSearchParams(window.location.search);

export const previewOs: 'ios' | 'android' = query.get('os') === 'ios' ? 'ios' : 'android';

export const previewPermissionStatuses: Partial<FakePermissionStatuses> = {
  ...(query.get('permissions') === 'new' && NEW_INSTALLATION_STATUSES),
  ...Object.fromEntries(
    PERMISSION_NAMES.filter(name => query.has(name)).map(name => [name, query.get(name)]),
  ),
};

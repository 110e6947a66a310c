export type CloudStatus =
  'saved' | 'offline' | 'saving' | 'failed' | 'needsDirectory' | 'scheduled' | 'needsTap';

interface CloudConditions {
  pendingCount: number;
  isOnline: boolean;
  canRememberDirectory: boolean;
  hasDirectory: boolean;
  activity: 'idle' | 'saving' | 'failed';
}

export function getCloudStatus(conditions: CloudConditions): CloudStatus {
  if (conditions.pendingCount === 0) return 'saved';
  if (!conditions.isOnline) return 'offline';
  if (!conditions.canRememberDirectory) return 'needsTap';
  if (!conditions.hasDirectory) return 'needsDirectory';
  return conditions.activity === 'idle' ? 'scheduled' : conditions.activity;
}

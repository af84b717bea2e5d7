import { useEnvironment } from '../contexts/EnvironmentContext';
import { useOpenUrl } from './useOpenUrl';

export function usePolicyLinks(): Record<'openCommunityRules' | 'openPrivacyPage', () => void> {
  const { apiUrl } = useEnvironment();
  const openUrl = useOpenUrl();
  return {
    openCommunityRules: () => openUrl(`${apiUrl}/community-rules`),
    openPrivacyPage: () => openUrl(`${apiUrl}/privacy`),
  };
}

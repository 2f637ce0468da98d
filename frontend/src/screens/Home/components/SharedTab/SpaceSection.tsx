import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../../components/AppText/AppText';
import { Card } from '../../../../components/Card/Card';
import { IconCircle } from '../../../../components/IconCircle/IconCircle';
import { SectionHeading } from '../../../../components/SectionHeading/SectionHeading';
import { SummaryRow } from '../../../../components/SummaryRow/SummaryRow';
import { TouchTarget } from '../../../../components/TouchTarget/TouchTarget';
import { formatMemberList } from '../../../../format/sharedText';
import { usePalette } from '../../../../hooks/usePalette';
import { useStackNavigation } from '../../../../hooks/useStackNavigation';
import { useStoreSelector } from '../../../../hooks/useStoreSelector';
import { useThemedStyles } from '../../../../hooks/useThemedStyles';
import { selectUserId } from '../../../../redux/selectors/accountSelectors';
import { selectSpaces } from '../../../../redux/selectors/sharedSelectors';
import { buildStyles } from './SharedTab.styles';

export function SpaceSection({ onAddSpace }: { onAddSpace: () => void }): ReactElement {
  const palette = usePalette();
  const styles = useThemedStyles(buildStyles);
  const navigation = useStackNavigation();
  const spaces = useStoreSelector(selectSpaces);
  const userId = useStoreSelector(selectUserId);
  return (
    <View>
      <SectionHeading
        title="Spaces"
        accessory={
          <TouchTarget onPress={onAddSpace}>
            <AppText variant="detailStrong" style={styles.link}>
              Create or join
            </AppText>
          </TouchTarget>
        }
      />
      <View style={styles.cards}>
        {spaces.map(space => (
          <TouchTarget
            key={space.id}
            onPress={() => navigation.navigate('Space', { spaceId: space.id })}
          >
            <Card style={styles.rowCard}>
              <SummaryRow
                avatar={<IconCircle icon={UsersRound} />}
                title={space.name}
                details={[formatMemberList(space, userId)]}
                accessory={<ChevronRight size={18} color={palette.mutedText} />}
              />
            </Card>
          </TouchTarget>
        ))}
      </View>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import type { ProjectSummary } from '@/lib/projects/listProjects';

const ACCESS_REMOVED_MESSAGE = 'Access removed. Kept until you handle your changes in Sync.';

interface ProjectCardProps {
  project: ProjectSummary;
}

export function ProjectCard({ project }: ProjectCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, name, site, openCount, submittedCount, isShared } = project;
  const totalCount = openCount + submittedCount;
  const labelParts = [
    name,
    site,
    `${openCount} open`,
    `${submittedCount} submitted`,
    !isShared && ACCESS_REMOVED_MESSAGE,
  ];

  return (
    <Card
      isRaised
      aria-label={compact(labelParts).join(', ')}
      onPress={() => navigation.navigate('ProjectDetail', { projectId: id })}
    >
      <View style={styles.header}>
        <View style={styles.names}>
          <Text variant="heading">{name}</Text>
          {site !== '' && <IconText icon="map-marker-outline">{site}</IconText>}
        </View>
        <Icon name="chevron-right" />
      </View>
      <ProgressBar
        label="Checklists submitted"
        color="success"
        progress={totalCount === 0 ? 0 : submittedCount / totalCount}
      />
      <View style={styles.counts}>
        <Text variant="secondary">
          <Text variant="mono">{openCount}</Text> open
        </Text>
        <Text variant="secondary">
          <Text variant="mono">{submittedCount}</Text> submitted
        </Text>
      </View>
      {!isShared && (
        <IconText icon="lock-outline" variant="secondaryStrong" color="error">
          {ACCESS_REMOVED_MESSAGE}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  names: { flex: 1, gap: SPACING.xs / 2 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});

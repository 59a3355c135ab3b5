import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/base/AppText';
import {Banner} from '../../../components/base/Banner';
import {Button} from '../../../components/base/Button';
import {IconDisc} from '../../../components/base/IconDisc';
import {ListRow} from '../../../components/lists/ListRow';
import {QueryContent} from '../../../components/states/QueryContent';
import {RowGroup} from '../../../components/lists/RowGroup';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {SectionHeader} from '../../../components/base/SectionHeader';
import {SkeletonRows} from '../../../components/states/Skeleton';
import {
  ClubSelectField,
  SchoolSelectField,
} from '../../../components/admin/StudentSelectFields';
import {DocumentText} from '../../../constants/icons';
import {discColors} from '../../../constants/theme';
import {usePreviewRoster, type RosterDraft} from '../../../hooks/useRoster';
import {useSchools} from '../../../hooks/useSchools';
import type {ImportReport} from '../../../services/roster';
import {findMissingOption} from '../../../validation/roster';
import {ColumnMappingCard} from './ColumnMappingCard';
import {StepFooter} from './StepFooter';

type OptionsStepProps = {
  draft: RosterDraft;
  onPreviewed: (report: ImportReport, draft: RosterDraft) => void;
};

export function OptionsStep({draft, onPreviewed}: OptionsStepProps) {
  const {t} = useTranslation();
  const schoolsQuery = useSchools();
  const previewRoster = usePreviewRoster();
  const [choices, setChoices] = useState(draft.options);

  const onlySchool =
    schoolsQuery.data?.length === 1 ? schoolsQuery.data[0] : undefined;
  const options = {...choices, schoolId: choices.schoolId ?? onlySchool?.id};
  const missingOption = findMissingOption(options);

  return (
    <>
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            leading={
              <IconDisc icon={DocumentText} backgroundColor={discColors.mint} />
            }
            title={draft.file.name}
            subtitle={t('roster.columnCount', {count: draft.columns.length})}
          />
        </RowGroup>
        <View>
          <SectionHeader title={t('roster.defaultsTitle')} />
          <AppText variant="caption" color="muted">
            {t('roster.defaultsMessage')}
          </AppText>
        </View>
        <QueryContent
          query={schoolsQuery}
          skeleton={<SkeletonRows rowCount={2} />}>
          {schools => (
            <View>
              <SchoolSelectField
                schools={schools}
                value={options.schoolId}
                onChange={schoolId => setChoices({...choices, schoolId})}
              />
              <ClubSelectField
                value={options.clubId}
                onChange={clubId => setChoices({...choices, clubId})}
              />
            </View>
          )}
        </QueryContent>
        <SectionHeader title={t('roster.columnsTitle')} />
        <ColumnMappingCard
          columns={draft.columns}
          mapping={options.mapping}
          onChange={mapping => setChoices({...choices, mapping})}
        />
      </ScreenScrollView>
      <StepFooter error={previewRoster.error}>
        {missingOption && (
          <Banner tone="info" message={t(`roster.missing.${missingOption}`)} />
        )}
        <Button
          label={t('roster.showPreview')}
          isDisabled={missingOption !== null}
          isLoading={previewRoster.isPending}
          onPress={() =>
            previewRoster.mutate({...draft, options}, {onSuccess: onPreviewed})
          }
        />
      </StepFooter>
    </>
  );
}

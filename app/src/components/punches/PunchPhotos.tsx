import { getEnrollmentPhoto } from '@paband/core/api/enrollments';
import { getPunchPhoto, type PunchDetail } from '@paband/core/api/punches';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import styled from 'styled-components/native';
import { useApiQuery } from '../../hooks/useApiQuery';
import { imageSource } from '../../services/files/image-source';
import { RADIUS } from '../../themes/theme';
import { Button } from '../buttons/Button';
import { Loading } from '../feedback/Loading';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { Text } from '../texts/Text';

const Frame = styled.View`
  background-color: ${({ theme }) => theme.colors.tile};
  border-radius: ${RADIUS.card}px;
  height: 200px;
  justify-content: center;
  overflow: hidden;
`;

interface PhotoProps {
  endpoint: typeof getPunchPhoto | typeof getEnrollmentPhoto;
  id: string;
  caption: string;
}

function Photo({ endpoint, id, caption }: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const { data, isError, refetch } = useApiQuery(endpoint, { params: { id } });
  const source = useMemo(() => data && imageSource(data), [data]);
  const absent = isError ? (
    <Button variant="link" label={t('action.retry')} onPress={() => void refetch()} />
  ) : (
    <Loading />
  );
  return (
    <Stack grow gap="xs">
      <Frame>
        {/* Never cropped: the edge of a printed photo is what gives it away. */}
        {source ? (
          <Image
            accessible
            aria-label={caption}
            source={source}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
        ) : (
          absent
        )}
      </Frame>
      <Text variant="caption" color="muted" align="center">
        {caption}
      </Text>
    </Stack>
  );
}

export function PunchPhotos({ punch }: { punch: PunchDetail }): ReactElement | null {
  const { t } = useTranslation('review');
  if (!punch.photoRef)
    return punch.faceScore === null ? null : <Text color="muted">{t('sheet.noPhoto')}</Text>;
  return (
    <Row align="start">
      <Photo endpoint={getPunchPhoto} id={punch.id} caption={t('sheet.punchPhoto')} />
      {punch.hasEnrollmentPhoto && (
        <Photo
          endpoint={getEnrollmentPhoto}
          id={punch.employeeId}
          caption={t('sheet.enrollmentPhoto')}
        />
      )}
    </Row>
  );
}

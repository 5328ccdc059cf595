import { Caption, Column, FileName, Photo, Row } from '@/components/atoms';
import { useStyles } from './styles';

/** A thumbnail, a name and one detail line. */
export function FileRow({
  uri,
  name,
  detail,
  detailColor = 'textMuted',
  trailing,
  hasDivider,
  ...props
}) {
  const styles = useStyles();
  return (
    <Row gap="md" style={hasDivider && styles.divided} {...props}>
      <Photo uri={uri} style={styles.thumbnail} />
      <Row canStack isFlexible>
        <Column isFlexible>
          <FileName>{name}</FileName>
          <Caption color={detailColor}>{detail}</Caption>
        </Column>
        {trailing && <Row>{trailing}</Row>}
      </Row>
    </Row>
  );
}

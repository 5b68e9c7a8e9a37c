import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import styled from 'styled-components/native';
import { SPACE } from '../../themes/theme';
import { Card } from '../cards/Card';
import { Divider } from '../layout/Divider';

const InsetDivider = styled(Divider)`
  margin: 0 ${SPACE.lg}px;
`;

export function ListCard({ children }: PropsWithChildren): ReactElement {
  return (
    <Card padding="none" gap="none">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <InsetDivider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

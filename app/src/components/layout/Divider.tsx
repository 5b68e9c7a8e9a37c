import styled from 'styled-components/native';

export const Divider = styled.View`
  background-color: ${({ theme }) => theme.colors.divider};
  height: 1px;
`;

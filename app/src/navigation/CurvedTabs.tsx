import { type ComponentType, type ReactElement, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { CurvedBottomBar } from 'react-native-curved-bottom-bar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';
import { SIZE } from '../themes/theme';
import { BarItem } from './BarItem';
import { SiteMapContext } from './contexts';
import { ScreenFrame } from './ScreenFrame';
import { TAB_OPTIONS, tabsOf } from './tab-options';

const DIP = 60;

// The bar is outlined on all four sides, so it is drawn a little too large and cropped to its top edge.
const Cropped = styled.View`
  flex: 1;
  overflow: hidden;
`;

const HomeBarGround = styled.View<{ $height: number }>`
  background-color: ${({ theme }) => theme.colors.bar};
  height: ${({ $height }) => $height + 1}px;
  margin-top: -1px;
`;

const Raised = styled.View`
  align-items: center;
  height: ${SIZE.disc}px;
  margin-top: -38px;
  width: ${DIP}px;
`;

export function CurvedTabs({ disc: Disc }: { disc: ComponentType }): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const siteMap = use(SiteMapContext);
  const { bar } = siteMap;
  const tabs = tabsOf(siteMap);

  function sideOf(index: number): 'LEFT' | 'RIGHT' | 'CENTER' {
    if (index >= bar.length) return 'CENTER';
    return index < bar.length / 2 ? 'LEFT' : 'RIGHT';
  }

  function renderItem({
    routeName,
    selectedTab,
  }: {
    routeName: string;
    selectedTab: string;
  }): ReactElement | undefined {
    const screen = bar.find(({ name }) => name === routeName);
    return screen && <BarItem screen={screen} current={routeName === selectedTab} />;
  }

  return (
    <Cropped>
      <CurvedBottomBar.Navigator
        {...TAB_OPTIONS}
        initialRouteName={tabs[0]?.name}
        type="DOWN"
        circlePosition="CENTER"
        width={width + 2}
        height={SIZE.bar}
        circleWidth={DIP}
        bgColor={colors.bar}
        borderColor={colors.barEdge}
        borderWidth={1}
        borderTopLeftRight={false}
        style={{ position: 'relative' }}
        tabBar={renderItem}
        renderCircle={() => (
          <Raised>
            <Disc />
          </Raised>
        )}
        // The library's types predate React Navigation 7, which leaves these marked as required.
        id={undefined}
        shadowStyle={undefined}
        screenListeners={undefined}
        defaultScreenOptions={undefined}
      >
        {tabs.map(({ name, title }, index) => (
          <CurvedBottomBar.Screen
            key={name}
            name={name}
            position={sideOf(index)}
            component={ScreenFrame}
            options={{ title: title() }}
          />
        ))}
      </CurvedBottomBar.Navigator>
      <HomeBarGround $height={bottom} />
    </Cropped>
  );
}

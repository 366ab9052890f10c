import { useLinkProps, useNavigation } from '@react-navigation/native';
import { Pressable } from 'react-native';
import { Icon, Row, Text } from '../../components/index.js';
import { Action } from './Action.jsx';

/** A real link to a page of the console, so that it can also be opened in a new tab. */
export function PageLink({ page, params, style, hoverStyle, ...props }) {
  const link = useLinkProps({ screen: page, params });
  return <Pressable {...link} style={({ hovered }) => [style, hovered && hoverStyle]} {...props} />;
}

export function TextLink({ label, ...link }) {
  return (
    <PageLink {...link}>
      <Row gap="xs">
        <Text bold variant="caption" color="green">
          {label}
        </Text>
        <Icon name="arrow-forward" size={16} color="green" />
      </Row>
    </PageLink>
  );
}

export function LinkAction({ page, params, ...button }) {
  const navigation = useNavigation();
  return <Action {...button} onPress={() => navigation.navigate(page, params)} />;
}

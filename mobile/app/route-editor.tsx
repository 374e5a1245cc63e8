import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { KEYBOARD_SCROLL_PROPS, KeyboardAvoidingScreen } from '@/components/KeyboardAvoidingScreen';
import { DepartureGroupList } from '@/components/route-editor/DepartureGroupList';
import { RouteMapField } from '@/components/route-editor/RouteMapField';
import { RouteNameField } from '@/components/route-editor/RouteNameField';
import { SelectedSegmentList } from '@/components/route-editor/SelectedSegmentList';
import { ScreenHeader } from '@/components/ScreenHeader';
import { commonStyles, spacing } from '@/constants/theme';
import { useRouteEditor } from '@/lib/hooks/useRouteEditor';

export default function RouteEditorScreen(): ReactNode {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const editor = useRouteEditor();
  const scrollViewRef = useRef<ScrollView>(null);
  const segmentListOffsetRef = useRef(0);

  function handleSave(): void {
    Keyboard.dismiss();
    const errors = editor.saveRoute();
    if (errors.name) scrollViewRef.current?.scrollTo({ y: 0 });
    else if (errors.segments) scrollViewRef.current?.scrollTo({ y: segmentListOffsetRef.current });
    else if (errors.departures) scrollViewRef.current?.scrollToEnd();
  }

  return (
    <KeyboardAvoidingScreen>
      <ScreenHeader
        isModal
        title={t('routeEditor.title')}
        leadingAction={{ label: t('common.cancel'), onPress: router.back }}
        trailingAction={{ label: t('common.save'), onPress: handleSave }}
      />
      <ScrollView
        ref={scrollViewRef}
        {...KEYBOARD_SCROLL_PROPS}
        contentContainerStyle={[
          commonStyles.screenContent,
          { paddingBottom: bottom + spacing.large },
        ]}
      >
        <RouteNameField editor={editor} />
        <RouteMapField editor={editor} />
        <View
          style={styles.segmentList}
          onLayout={({ nativeEvent }) => {
            segmentListOffsetRef.current = nativeEvent.layout.y - spacing.large;
          }}
        >
          <SelectedSegmentList editor={editor} />
        </View>
        <DepartureGroupList editor={editor} />
        {editor.isExistingRoute && (
          <Button
            variant="destructive"
            icon="trash-outline"
            label={t('routeEditor.deleteRoute')}
            onPress={editor.deleteRoute}
          />
        )}
      </ScrollView>
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({ segmentList: { gap: spacing.medium } });

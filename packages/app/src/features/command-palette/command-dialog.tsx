import { MAX_PROJECT_NAME_LENGTH } from "@cropmark/contract/projects/schemas";
import { Fragment, type ReactNode, useId, useState } from "react";
import { useTranslation } from "react-i18next";
import { type TextInputKeyPressEvent, type TextInputSubmitEditingEvent, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { SearchField } from "@/components/ui/forms/search-field";
import { Sheet } from "@/components/ui/overlays/sheet";
import { Spinner } from "@/components/ui/status/spinner";
import { Text } from "@/components/ui/text";
import { getErrorMessage } from "@/data/error-messages";
import { CommandRow } from "./command-row";
import { type Command, useCommands } from "./use-commands";

const ARROW_STEPS: Record<string, number> = { ArrowDown: 1, ArrowUp: -1 };

interface CommandDialogProps {
  workspaceId: string;
  onClose: () => void;
}

export function CommandDialog({ workspaceId, onClose }: CommandDialogProps): ReactNode {
  const { t } = useTranslation();
  const listId = useId();
  const [text, setText] = useState("");
  const [selectedKey, setSelectedKey] = useState<string>();
  const { commands, isSearching, error } = useCommands(workspaceId, text);
  const selectedIndex = Math.max(
    0,
    commands.findIndex(({ key }) => key === selectedKey),
  );
  const hasResults = commands.length > 0;

  function runCommand(command: Command | undefined): void {
    if (!command) return;
    onClose();
    command.run();
  }

  function runSelectedCommand({ nativeEvent }: TextInputSubmitEditingEvent): void {
    // A portal renders late, so this handler can still hold the results for an earlier text.
    if (nativeEvent.text === text) runCommand(commands[selectedIndex]);
  }

  function moveSelection(event: TextInputKeyPressEvent): void {
    const step = ARROW_STEPS[event.nativeEvent.key];
    if (step === undefined) return;
    event.preventDefault();
    setSelectedKey(commands.at((selectedIndex + step) % commands.length)?.key);
  }

  function renderCommand(command: Command, index: number): ReactNode {
    return (
      <Fragment key={command.key}>
        {command.group !== commands[index - 1]?.group && (
          <Text aria-hidden variant="caption" weight="medium" color="muted" style={styles.group}>
            {t(`commandPalette.groups.${command.group}`)}
          </Text>
        )}
        <CommandRow
          id={`${listId}-${index}`}
          command={command}
          isSelected={index === selectedIndex}
          onPress={() => runCommand(command)}
        />
      </Fragment>
    );
  }

  const header = (
    <View style={styles.header}>
      <SearchField
        aria-controls={hasResults ? listId : undefined}
        aria-activedescendant={hasResults ? `${listId}-${selectedIndex}` : undefined}
        label={t("commandPalette.placeholder")}
        size="large"
        autoFocus
        maxLength={MAX_PROJECT_NAME_LENGTH}
        value={text}
        onChangeText={setText}
        onKeyPress={moveSelection}
        blurOnSubmit={false}
        onSubmitEditing={runSelectedCommand}
      />
    </View>
  );

  return (
    <Sheet
      open
      tall
      padded={false}
      maxWidth={640}
      title={t("commandPalette.title")}
      header={header}
      onClose={onClose}
    >
      {hasResults && (
        <View id={listId} role="menu" aria-label={t("commandPalette.results")} style={styles.list}>
          {commands.map(renderCommand)}
        </View>
      )}
      {!hasResults && isSearching && <Spinner fill />}
      {!isSearching && (error || !hasResults) && (
        <Text role="status" color="muted" align="center" style={styles.message}>
          {error ? getErrorMessage(error) : t("commandPalette.noResults")}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { padding: theme.spacing[2] },
  list: { paddingHorizontal: theme.spacing[2] },
  group: { padding: theme.spacing[2], paddingBottom: theme.spacing[1] },
  message: { padding: theme.spacing[8] },
}));

import { underHeadings } from "@rules";
import { useState } from "react";
import { View } from "react-native";
import AccessNotes from "../AccessNotes";
import Button from "../Button";
import { MapPin, SkipForward } from "../icons";
import RowGroup from "../RowGroup";
import Sheet from "../Sheet";
import SkipSheet from "../SkipSheet";
import StatusPill from "../StatusPill";
import Text from "../Text";
import onFileIn from "./onFile";
import StepRow from "./StepRow";

/** Every step's state, what the site has on file, and the ways out of the job. */
export default function Overview({ run, title, stop, onSkip, onClose }) {
  const { evaluation, actions } = run;
  const [skipping, setSkipping] = useState(false);
  const [firstMissing] = evaluation.missing;
  const onFile = onFileIn(evaluation);
  const closing = (action) => (place) => {
    onClose();
    action(place);
  };
  const rows = (items, underPart) =>
    items.map((item) => (
      <StepRow
        key={item.id}
        {...{ item, underPart }}
        onOpen={closing(actions.open)}
      >
        {item.id === run.place && (
          <StatusPill tone="dark" icon={MapPin} text="You are here" />
        )}
      </StepRow>
    ));

  const footer = (
    <View className="flex-row gap-2">
      <Button
        tall
        guarded
        title="Summary"
        variant={firstMissing ? "quiet" : "main"}
        className="grow"
        onPress={closing(actions.openSummary)}
      />
      {firstMissing && (
        <Button
          guarded
          title={`Go to missing (${evaluation.missing.length})`}
          className="shrink grow"
          onPress={closing(() => actions.open(firstMissing.id))}
        />
      )}
    </View>
  );
  return (
    <Sheet visible tall title="All steps" footer={footer} onClose={onClose}>
      {stop && (
        <View className="gap-2">
          <Text variant="strong">{title}</Text>
          <Text tone="soft">
            {[stop.site?.address, stop.customer?.notes]
              .filter(Boolean)
              .join("\n")}
          </Text>
          <AccessNotes notes={stop.site?.accessNotes} />
          <Button
            guarded
            title="Skip this job"
            icon={SkipForward}
            variant="quiet"
            onPress={() => setSkipping(true)}
          />
        </View>
      )}
      {onFile.length > 0 && (
        <RowGroup title="On file. Tap to correct">{rows(onFile)}</RowGroup>
      )}
      {underHeadings(evaluation.asked).map((group) => (
        <RowGroup key={group.id} title={group.title}>
          {rows(group.items, true)}
        </RowGroup>
      ))}
      <SkipSheet
        visible={skipping}
        onSkip={onSkip}
        onClose={() => setSkipping(false)}
      />
    </Sheet>
  );
}

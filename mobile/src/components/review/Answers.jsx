import { useState } from "react";
import { Image } from "react-native";
import { hasAnswer, recordItems, underHeadings } from "@rules";
import { dayAndTime } from "@/utils/dates";
import RowGroup from "../RowGroup";
import Sheet from "../Sheet";
import Text from "../Text";
import RecordedAnswer from "./RecordedAnswer";

function EnlargedPhoto({ photo, onClose }) {
  const aspectRatio = photo.width / photo.height || 1;
  return (
    <Sheet visible title={photo.title} onClose={onClose}>
      <Image
        aria-label={photo.title}
        source={{ uri: photo.uri }}
        resizeMode="contain"
        style={{ marginHorizontal: -16, aspectRatio }}
      />
      <Text tone="soft">Taken {dayAndTime(photo.takenAt)}</Text>
    </Sheet>
  );
}

/** An unfinished visit shows only what it has, not all that it never reached. */
export default function Answers({ visit, evaluation, ...shared }) {
  const [enlarged, setEnlarged] = useState(null);
  const items = recordItems(evaluation).filter(
    (item) => visit.status === "completed" || hasAnswer(item),
  );
  return (
    <>
      {underHeadings(items).map((group, index) => (
        <RowGroup
          key={group.id}
          title={group.title || (index === 0 ? "Answers" : "")}
        >
          {group.items.map((item) => (
            <RecordedAnswer
              key={item.id}
              item={item}
              onOpen={setEnlarged}
              {...shared}
            />
          ))}
        </RowGroup>
      ))}
      {enlarged && (
        <EnlargedPhoto photo={enlarged} onClose={() => setEnlarged(null)} />
      )}
    </>
  );
}

import { LIMITS } from "@rules";
import { View } from "react-native";
import Button from "../../Button";
import { RotateCcw } from "../../icons";
import TextField from "../../TextField";
import SignaturePad from "../SignaturePad";
import StepTitle from "../StepTitle";
import StoredPicture from "../StoredPicture";

const NO_STROKES = [];

export default function SignatureStep({ item, draft, error, actions }) {
  const saved = draft?.strokes ? null : item.photos[item.photos.length - 1];
  const strokes = draft?.strokes ?? NO_STROKES;
  const name = draft?.name ?? item.result?.signerName ?? "";
  const hasInk = Boolean(saved) || strokes.length > 0;
  const redraw = (next) => actions.editDraft({ strokes: next });
  return (
    <>
      <StepTitle item={item} />
      <View className="h-48 overflow-hidden rounded-field border-2 border-outline bg-card">
        {saved ? (
          <StoredPicture
            whole
            photo={saved}
            photoUri={actions.photoUri}
            label="Signature"
            className="flex-1"
          />
        ) : (
          <SignaturePad
            ref={actions.holdPad}
            strokes={strokes}
            onStroke={(stroke) => redraw([...strokes, stroke])}
          />
        )}
      </View>
      <TextField
        label="Signer's name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={LIMITS.nameLength}
        value={name}
        error={error}
        onChangeText={(text) => actions.editDraft({ name: text })}
      />
      {hasInk && (
        <Button
          title="Sign again"
          icon={RotateCcw}
          variant="quiet"
          onPress={() => redraw(NO_STROKES)}
        />
      )}
    </>
  );
}

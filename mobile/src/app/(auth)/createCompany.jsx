import { useState } from "react";
import { TRADE_LABELS, TRADES, workspaceSchema } from "@rules";
import Button from "@/components/Button";
import Choice from "@/components/Choice";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import TextField from "@/components/TextField";
import useAttempt from "@/components/useAttempt";
import useDiscardGuard from "@/components/useDiscardGuard";
import { newId } from "@/stores/data";
import { createCompany } from "@/stores/joining";

const tradeOptions = TRADES.map((value) => ({
  value,
  label: TRADE_LABELS[value],
}));

export default function CreateCompanyScreen({ navigation }) {
  const [id] = useState(newId);
  const [name, setName] = useState("");
  const [trades, setTrades] = useState([]);
  const [tried, setTried] = useState(false);
  const { attempt, busy, problem } = useAttempt();
  const { discardDialog } = useDiscardGuard(name.trim() !== "");
  const parsed = workspaceSchema.safeParse({ id, name, trades });

  function create() {
    setTried(true);
    if (parsed.success) attempt(() => createCompany(parsed.data));
  }

  return (
    <Screen
      title="Start a company"
      onBack={navigation.goBack}
      footer={
        <>
          {problem && <Notice tone="red" message={problem} />}
          <Button title="Create company" busy={busy} onPress={create} />
        </>
      }
    >
      <TextField
        label="Company name"
        hint="Your crew sees this when they join."
        value={name}
        error={tried && parsed.error?.issues[0].message}
        autoCapitalize="words"
        autoComplete="organization"
        onChangeText={setName}
      />
      <Choice
        multiple
        layout="chips"
        label="What work do you do?"
        hint="Each trade comes with checklists that you can change. You can add more later."
        options={tradeOptions}
        value={trades}
        onChange={setTrades}
      />
      {discardDialog}
    </Screen>
  );
}

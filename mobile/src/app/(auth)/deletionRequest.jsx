import { useState } from "react";
import Button from "@/components/Button";
import ConfirmDeletion from "@/components/deletion/ConfirmDeletion";
import DeletionTerms from "@/components/deletion/DeletionTerms";
import SuccessorChoice, { NOBODY } from "@/components/deletion/SuccessorChoice";
import LoadProblem from "@/components/LoadProblem";
import Screen from "@/components/Screen";
import { requestDeletion, useSuccessors } from "@/stores/account";
import { useSession } from "@/stores/session";
import { sendEverything } from "@/stores/sync";

const choiceOf = (successor) =>
  successor === NOBODY ? { closeWorkspace: true } : { successorId: successor };

export default function DeletionRequestScreen({ navigation }) {
  const companyName = useSession(({ workspace }) => workspace?.name);
  const { data, error } = useSuccessors();
  const [successor, setSuccessor] = useState(null);
  const [confirming, setConfirming] = useState(false);
  const mustChoose = data?.isOwner && !successor;

  return (
    <Screen
      title="Delete account"
      onBack={navigation.goBack}
      footer={
        error ? (
          <LoadProblem
            error={error}
            offlineTitle="Connect to ask for deletion"
            onSignIn={() => navigation.navigate("SignInAgain")}
          />
        ) : (
          <Button
            tall
            title="Request deletion"
            variant="danger"
            busy={!data}
            disabled={mustChoose}
            reason="Choose what happens to the company"
            onPress={() => setConfirming(true)}
          />
        )
      }
    >
      {data?.isOwner && (
        <SuccessorChoice
          companyName={companyName}
          members={data.successors}
          value={successor}
          onChange={setSuccessor}
        />
      )}
      <DeletionTerms />
      {confirming && (
        <ConfirmDeletion
          onSend={sendEverything}
          onDelete={() => requestDeletion(choiceOf(successor))}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Screen>
  );
}

import { useState } from "react";
import { useStore } from "zustand";
import Runner from "@/components/checklist/Runner";
import { createPracticeRun } from "@/stores/run/practiceRun";
import toast from "@/utils/toast";

export default function PracticeScreen({ navigation, route }) {
  const { content } = route.params;
  const [store] = useState(() => createPracticeRun(content));
  const finish = () => {
    toast("Practice done. Nothing was saved.");
    navigation.goBack();
  };
  return (
    <Runner
      practice
      run={useStore(store)}
      title={content.name}
      onLeave={navigation.goBack}
      onComplete={finish}
    />
  );
}

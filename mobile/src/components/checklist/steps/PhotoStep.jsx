import { LIMITS } from "@rules";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import Dialog from "../../Dialog";
import IconButton from "../../IconButton";
import { Trash } from "../../icons";
import Notice from "../../Notice";
import Text from "../../Text";
import StepTitle from "../StepTitle";
import StoredPicture from "../StoredPicture";
import Viewfinder from "../Viewfinder";

function Thumbnail({ number, onDelete, ...picture }) {
  return (
    <View className="flex-row items-center overflow-hidden rounded-field border-2 border-edge bg-card">
      <StoredPicture
        {...picture}
        label={`Photo ${number}`}
        className="h-20 w-20 bg-quiet"
      />
      <IconButton
        icon={Trash}
        variant="plain"
        label={`Delete photo ${number}`}
        onPress={onDelete}
      />
    </View>
  );
}

export default function PhotoStep({ item, actions }) {
  const { photos, needs } = item;
  const { photoUri } = actions;
  const [doomed, setDoomed] = useState(null);
  const newestFirst = photos
    .map((photo, index) => ({ photo, number: index + 1 }))
    .reverse();

  return (
    <>
      <StepTitle item={item} />
      {needs && (photos.length > 0 || item.step.minPhotos > 1) && (
        <Text variant="strong">{needs}</Text>
      )}
      {photos.length < LIMITS.photosPerStep ? (
        <Viewfinder
          onShoot={actions.takePhoto}
          onOpenSettings={actions.openSettings}
        />
      ) : (
        <Notice
          title={`A step holds ${LIMITS.photosPerStep} photos`}
          message="Delete one to take another."
        />
      )}
      {photos.length > 0 && (
        <View>
          <ScrollView horizontal contentContainerClassName="gap-2">
            {newestFirst.map(({ photo, number }) => (
              <Thumbnail
                key={photo.id}
                {...{ photo, number, photoUri }}
                onDelete={() => setDoomed(photo)}
              />
            ))}
          </ScrollView>
        </View>
      )}
      {doomed && (
        <Dialog
          visible
          danger
          title="Delete this photo?"
          confirmTitle="Delete"
          cancelTitle="Keep it"
          onConfirm={() => {
            setDoomed(null);
            actions.deletePhoto(doomed);
          }}
          onCancel={() => setDoomed(null)}
        >
          <StoredPicture
            whole
            photo={doomed}
            photoUri={photoUri}
            label="The photo"
            className="h-56 rounded-field bg-quiet"
          />
        </Dialog>
      )}
    </>
  );
}

from fastapi import FastAPI


def mount_socket_server(api: FastAPI) -> None:
    pass
